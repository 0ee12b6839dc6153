import {
  changeAmounts,
  changeGrams,
  multiplyPortion,
  scaleToTypedPortion,
  startPortionEdit,
} from './portions';

const EGGS = {
  portionText: '2 large',
  grams: 100,
  kcal: 143,
  proteinG: 12.6,
  carbsG: 0.7,
  fatG: 9.5,
};
const edit = startPortionEdit(EGGS, 'en-US');

describe('changeGrams', () => {
  it('scales the nutrients and the portion text', () => {
    expect(changeGrams(edit, 150).current).toEqual({
      portionText: '3 large',
      grams: 150,
      kcal: 214.5,
      proteinG: expect.closeTo(18.9),
      carbsG: expect.closeTo(1.05),
      fatG: 14.25,
    });
  });

  it('restores the values after passing through blank and 0', () => {
    const actual = [undefined, 0, 1, 10, 100].reduce(changeGrams, edit);
    expect(actual.current).toEqual(EGGS);
  });

  it('keeps the nutrients when the grams are deleted digit by digit', () => {
    const actual = [10, 1, undefined].reduce(changeGrams, edit);
    expect(actual.current).toEqual({ ...EGGS, grams: undefined });
  });

  it.each([undefined, 0])('changes nothing else when the item had %p grams', (grams) => {
    const start = startPortionEdit({ ...EGGS, grams }, 'en-US');
    const actual = [1, 12, 120].reduce(changeGrams, start);
    expect(actual.current).toEqual({ ...EGGS, grams: 120 });
  });

  it('scales from a corrected kcal value', () => {
    const actual = changeGrams(changeAmounts(edit, { kcal: 200 }), 50);
    expect(actual.current.kcal).toBe(100);
  });

  it('keeps a portion text that was just typed', () => {
    const actual = changeGrams(changeAmounts(edit, { portionText: '3 large' }), 150);
    expect(actual.current.portionText).toBe('3 large');
  });
});

describe('multiplyPortion', () => {
  it('restores the values and the exact text after × 2 and × ½', () => {
    const expected = { ...EGGS, portionText: '0.50 cup', kcal: 143.123456 };
    const actual = [2, 0.5].reduce(multiplyPortion, startPortionEdit(expected, 'en-US'));
    expect(actual.current).toEqual(expected);
  });

  it('multiplies typed grams', () => {
    const actual = multiplyPortion(changeGrams(edit, 150), 2);
    expect(actual.current).toMatchObject({
      portionText: '6 large',
      grams: 300,
      kcal: 429,
    });
  });

  it('scales an item without grams', () => {
    const start = startPortionEdit({ ...EGGS, grams: undefined }, 'en-US');
    const actual = multiplyPortion(start, 2);
    expect(actual.current).toMatchObject({ grams: undefined, kcal: 286 });
  });
});

describe('changeAmounts', () => {
  it('keeps kcal when a macro changes', () => {
    expect(changeAmounts(edit, { fatG: 30 }).current).toEqual({ ...EGGS, fatG: 30 });
  });
});

describe('scaleToTypedPortion', () => {
  const typedEdit = changeAmounts(changeAmounts(edit, { portionText: ' large' }), {
    portionText: '3 large',
  });

  it('scales from the portion text before the first keystroke', () => {
    expect(scaleToTypedPortion(typedEdit)?.current).toMatchObject({
      portionText: '3 large',
      grams: 150,
      kcal: 214.5,
    });
  });

  it.each([
    ['kcal is typed', changeAmounts(typedEdit, { kcal: 210 })],
    ['grams are typed', changeGrams(typedEdit, 150)],
    ['a multiplier is applied', multiplyPortion(typedEdit, 2)],
    ['the quantity is restored', changeAmounts(typedEdit, { portionText: '2 large' })],
  ])('returns undefined after %s', (_, laterEdit) => {
    expect(scaleToTypedPortion(laterEdit)).toBeUndefined();
  });
});
