import { formatMealTitle } from './mealTitle';

test.each([
  [['Egg'], 'Egg'],
  [['Egg', 'Toast', 'Latte'], 'Egg, toast and latte'],
  [['Fries', 'Big Mac'], 'Fries and Big Mac'],
  [['White rice, cooked'], 'White rice, cooked'],
  [['White rice, cooked', 'Salmon, cooked'], 'White rice and salmon'],
  [['Bacon, egg and cheese biscuit', 'Tea'], 'Bacon, egg and cheese biscuit and tea'],
])('the items %j are titled "%s"', (names, expected) => {
  expect(formatMealTitle(names.map((name) => ({ name })))).toBe(expected);
});

test('a meal logged from a favorite is titled with its name', () => {
  expect(formatMealTitle([{ name: 'Egg' }], 'Usual breakfast')).toBe('Usual breakfast');
});
