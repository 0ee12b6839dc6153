import { getMeanAmplitudes, getRecentAmplitudes, isSilent } from './recording';

test.each([
  { levelsDb: [-160, -70, -56], expected: true },
  { levelsDb: [-160, -30, -160], expected: false },
  { levelsDb: [], expected: false },
])('isSilent($levelsDb) is $expected', ({ levelsDb, expected }) => {
  expect(isSilent(levelsDb)).toBe(expected);
});

test.each([
  { levelsDb: [0], expected: [0, 0, 1] },
  { levelsDb: [0, -160, -32.5, -10], expected: [0, 0.5, 1] },
])('getRecentAmplitudes($levelsDb, 3) is $expected', ({ levelsDb, expected }) => {
  expect(getRecentAmplitudes(levelsDb, 3)).toEqual(expected);
});

test.each([
  { levelsDb: [-160, 0, -160, -160, -160, -32.5], expected: [0.5, 0, 0.25] },
  { levelsDb: [0], expected: [1, 1, 1] },
  { levelsDb: [], expected: [0, 0, 0] },
])('getMeanAmplitudes($levelsDb, 3) is $expected', ({ levelsDb, expected }) => {
  expect(getMeanAmplitudes(levelsDb, 3)).toEqual(expected);
});
