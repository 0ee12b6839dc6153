import { addDays } from './dates';
import { calculateWeightTrend, selectChartEntries } from './weightTrend';

const END_DATE = '2027-01-10';

function buildEntries(daysAgoList: number[], getKg = (_daysAgo: number) => 70) {
  return daysAgoList.map((daysAgo) => ({
    date: addDays(END_DATE, -daysAgo),
    kg: getKg(daysAgo),
  }));
}

const listDaysAgo = (count: number) =>
  Array.from({ length: count }, (_, index) => count - 1 - index);

describe('calculateWeightTrend', () => {
  it('is empty without entries', () => {
    expect(calculateWeightTrend([])).toEqual([]);
  });

  it('equals the weight of a single entry', () => {
    expect(calculateWeightTrend(buildEntries([0]))[0]?.trendKg).toBe(70);
  });

  it('spaces points by date', () => {
    const actual = calculateWeightTrend(buildEntries([30, 29, 0]));

    expect(actual.map((point) => point.dayOffset)).toEqual([0, 1, 30]);
  });

  it('does not lag behind a steady loss with irregular dates', () => {
    const entries = buildEntries([20, 19, 11, 4, 3, 0], (daysAgo) => 70 + daysAgo * 0.1);

    expect(calculateWeightTrend(entries).at(-1)?.trendKg).toBeCloseTo(70, 6);
  });

  it('damps a one-day jump of 2 kg to about 0.1 kg', () => {
    const entries = buildEntries(listDaysAgo(61), (daysAgo) =>
      daysAgo === 30 ? 72 : 70,
    );

    expect(calculateWeightTrend(entries)[30]?.trendKg).toBeCloseTo(70.11, 2);
  });

  it('ignores entries from before a long gap', () => {
    const entries = buildEntries([301, 300, 0], (daysAgo) => (daysAgo === 0 ? 70 : 90));

    expect(calculateWeightTrend(entries).at(-1)?.trendKg).toBe(70);
  });
});

describe('selectChartEntries', () => {
  it.each([
    ['keeps the 90 days up to the end date', [90, 89, 3, 2, 1, 0], [89, 3, 2, 1, 0]],
    ['reaches back for five entries', [500, 400, 300, 200, 1, 0], [400, 300, 200, 1, 0]],
    ['keeps all of fewer than five entries', [400, 0], [400, 0]],
    ['omits entries after the end date', [5, -1], [5]],
    ['keeps more than five entries in range', [6, 5, 4, 3, 2, 1], [6, 5, 4, 3, 2, 1]],
  ])('%s', (_name, daysAgoList, expectedDaysAgoList) => {
    const actual = selectChartEntries(buildEntries(daysAgoList), END_DATE);

    expect(actual).toEqual(buildEntries(expectedDaysAgoList));
  });
});
