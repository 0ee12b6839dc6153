import { isEntitlementCurrent } from './useProGate';

test.each([
  { pro: true, expiresAt: '2999-01-01T00:00:00Z', expected: true },
  { pro: true, expiresAt: undefined, expected: true },
  { pro: true, expiresAt: '2020-01-01T00:00:00Z', expected: false },
  { pro: false, expiresAt: '2999-01-01T00:00:00Z', expected: false },
])('pro $pro until $expiresAt is current: $expected', ({ expected, ...entitlement }) => {
  expect(isEntitlementCurrent(entitlement)).toBe(expected);
});
