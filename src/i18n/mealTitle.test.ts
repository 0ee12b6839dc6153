import { formatMealTitle } from './mealTitle';

test.each([
  [['Egg'], 'Egg'],
  [['Egg', 'Toast', 'Latte'], 'Egg, toast and latte'],
  [['Fries', 'Big Mac'], 'Fries and Big Mac'],
])('the items %j are titled "%s"', (names, expected) => {
  expect(formatMealTitle(names.map((name) => ({ name })))).toBe(expected);
});

test('a meal logged from a favorite is titled with its name', () => {
  expect(formatMealTitle([{ name: 'Egg' }], 'Usual breakfast')).toBe('Usual breakfast');
});
