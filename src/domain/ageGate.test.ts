import { checkAgeGate, parseBirthYear } from './ageGate';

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

describe('checkAgeGate', () => {
  test.each([
    [2011, 'underage'],
    [2010, 'underage'],
    [2009, 'confirmationRequired'],
    [2008, 'adult'],
  ])('classifies birth year %d in 2027 as %s', (birthYear, expected) => {
    expect(checkAgeGate(birthYear, 2027)).toBe(expected);
  });
});
