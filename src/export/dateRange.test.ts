import { getPresetRange, setRangeEnd } from './dateRange';

test.each([
  ['week', '2027-01-04'],
  ['month', '2026-12-12'],
  ['year', '2026-01-11'],
] as const)('the %s preset runs from %s to the current date', (preset, start) => {
  expect(getPresetRange(preset, '2027-01-10', [])).toEqual({ start, end: '2027-01-10' });
});

test('the all preset includes an entry dated after the current date', () => {
  const actual = getPresetRange('all', '2027-01-10', ['2027-01-11', '2019-05-02']);

  expect(actual).toEqual({ start: '2019-05-02', end: '2027-01-11' });
});

test.each([
  ['start', '2027-01-05', { start: '2027-01-05', end: '2027-01-06' }],
  ['start', '2027-01-08', { start: '2027-01-08', end: '2027-01-08' }],
  ['end', '2027-01-01', { start: '2027-01-01', end: '2027-01-01' }],
] as const)(
  'setting the %s to %s keeps the range in order',
  (rangeEnd, date, expected) => {
    const range = { start: '2027-01-04', end: '2027-01-06' };

    expect(setRangeEnd(range, rangeEnd, date)).toEqual(expected);
  },
);
