import { calculatePortionRatio, isWeightInGrams, scalePortionText } from './portionText';

describe('scalePortionText', () => {
  it.each([
    ['2 large', 1.5, '3 large'],
    ['1 slice', 2, '2 slices'],
    ['2 slices', 0.5, '1 slice'],
    ['1 cup, chopped', 0.5, '½ cup, chopped'],
    ['1 glass', 1.5, '1½ glasses'],
    ['1/2 cup', 2, '1 cup'],
    ['1 1/2 cups', 2, '3 cups'],
    ['1½ cups', 0.5, '¾ cup'],
    ['⅓ cup', 2, '⅔ cup'],
    ['0,5 l', 1.5, '0.75 l'],
    ['75g', 0.5, '37.5g'],
    ['1,000 ml', 2, '2000 ml'],
    ['2 large', 1.37, '2.7 large'],
  ])('scales %j by %d to %j', (text, factor, expected) => {
    expect(scalePortionText(text, factor, 'en-US')).toBe(expected);
  });

  it.each(['', 'a handful', 'about 2', '2% milk', '12-inch', '2-3 slices', '1/0 cup'])(
    'leaves %j unchanged',
    (expected) => {
      expect(scalePortionText(expected, 2, 'en-US')).toBe(expected);
    },
  );

  it('writes the decimal separator of the locale', () => {
    expect(scalePortionText('75 g', 0.5, 'de-DE')).toBe('37,5 g');
  });

  it('leaves a text that would exceed the length limit', () => {
    const expected = `9 ${'x'.repeat(78)}`;
    expect(scalePortionText(expected, 2, 'en-US')).toBe(expected);
  });
});

describe('isWeightInGrams', () => {
  it.each([
    ['150 g', true],
    ['37,5g', true],
    ['1 glass', false],
  ])('returns for %j %p', (text, expected) => {
    expect(isWeightInGrams(text)).toBe(expected);
  });
});

describe('calculatePortionRatio', () => {
  it.each([
    ['2 large', '3 large', 1.5],
    ['2 eggs', '1 Egg', 0.5],
    ['1 glass', '1,5 glasses', 1.5],
    ['1 cup', '1/2 cups', 0.5],
    ['100 g', '250g', 2.5],
    ['1 cup', '2 slices', undefined],
    ['2% milk', '1% milk', undefined],
    ['0 cups', '1 cup', undefined],
    ['', '1', undefined],
  ])('from %j to %j is %p', (fromText, toText, expected) => {
    expect(calculatePortionRatio(fromText, toText, 'en-US')).toBe(expected);
  });
});
