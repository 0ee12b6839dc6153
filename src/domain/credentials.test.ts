import {
  isPasswordLongEnough,
  isPasswordWithinByteLimit,
  isValidEmail,
  isValidResetCode,
  normalizeEmail,
  normalizeResetCode,
} from './credentials';

test('normalizeEmail removes case and surrounding spaces', () => {
  expect(normalizeEmail(' Ann@Example.com ')).toBe('ann@example.com');
});

test.each([
  ['ann@example.com', true],
  ["o'neil+food@mail.example.co.uk", true],
  ['josé@exämple.com', true],
  ['', false],
  ['ann', false],
  ['ann@example', false],
  ['ann@example..com', false],
  ['ann lee@example.com', false],
  [`${'a'.repeat(250)}@example.com`, false],
])('isValidEmail(%j) is %s', (email, expected) => {
  expect(isValidEmail(email)).toBe(expected);
});

test.each([
  ['1234567', false],
  ['12345678', true],
  ['🍎'.repeat(4), false],
])('isPasswordLongEnough(%j) is %s', (password, expected) => {
  expect(isPasswordLongEnough(password)).toBe(expected);
});

test.each([
  ['a'.repeat(72), true],
  ['a'.repeat(73), false],
  ['🍎'.repeat(18), true],
  ['🍎'.repeat(19), false],
])('isPasswordWithinByteLimit(%j) is %s', (password, expected) => {
  expect(isPasswordWithinByteLimit(password)).toBe(expected);
});

test.each([' 012345 ', '012 345', '012-345', '０１２３４５'])(
  'normalizeResetCode reads %j as 012345',
  (text) => {
    expect(normalizeResetCode(text)).toBe('012345');
  },
);

test.each([
  ['012345', true],
  ['12345', false],
  ['1234567', false],
  ['12345a', false],
])('isValidResetCode(%j) is %s', (code, expected) => {
  expect(isValidResetCode(code)).toBe(expected);
});
