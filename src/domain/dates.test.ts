import { addDays, getClockTime, getWeekStart, listDates } from './dates';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('a date range includes both ends', () => {
  const expected = ['2027-01-04', '2027-01-05', '2027-01-06'];

  expect(listDates('2027-01-04', '2027-01-06')).toEqual(expected);
});

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])(
  'with first weekday %i, the week of Sunday Jan 10 starts on %s',
  (weekday, expected) => {
    expect(getWeekStart('2027-01-10', weekday)).toBe(expected);
  },
);

test.each(['2027-03-14', '2027-11-07'])(
  'the week of the daylight-saving change on %s has seven distinct days',
  (date) => {
    const start = getWeekStart(date, 1);

    expect(new Set(listDates(start, addDays(start, 6))).size).toBe(7);
  },
);

test('a meal keeps the clock time of the place where it was eaten', () => {
  const tokyoDinner = { eatenAt: '2027-01-10T10:00:00.000Z', utcOffsetMinutes: 540 };

  expect(getClockTime(tokyoDinner)).toEqual({ hour: 19, minute: 0 });
});
