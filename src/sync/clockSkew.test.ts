import { adjustClockOffset } from './clockSkew';

test.each([
  ['a correct clock on a slow connection', 0, 3000, 0],
  ['a clock that is behind', 0, 65_000, 60_000],
  ['a clock that is ahead', 0, -59_000, -60_000],
  ['a clock that has been put right', -60_000, 1000, -4000],
])('adjusts the offset of %s', (_description, offsetMs, serverTimeMs, expected) => {
  const roundTrip = { sentAtMs: 1000, receivedAtMs: 5000 };

  const actual = adjustClockOffset(offsetMs, serverTimeMs, roundTrip);

  expect(actual).toBe(expected);
});
