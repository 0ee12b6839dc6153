import { isUnderage, parseBirthYear } from './ageGate';

describe('parseBirthYear', () => {
  test.each([
    ['1990', 1990],
    [' 1990 ', 1990],
    ['１９９０', 1990],
    ['1900', 1900],
    ['2027', 2027],
  ])('reads %j as %d', (text, expected) => {
    expect(parseBirthYear(text, 2027)).toBe(expected);
  });

  test.each(['', '90', '1899', '2028', '19900', '1e03', '-990', 'abcd'])(
    'refuses %j',
    (text) => {
      expect(parseBirthYear(text, 2027)).toBeNull();
    },
  );
});

test.each([
  [2011, true],
  [2010, true],
  [2009, false],
  [2008, false],
])('isUnderage(%d, 2027) is %s', (birthYear, expected) => {
  expect(isUnderage(birthYear, 2027)).toBe(expected);
});
