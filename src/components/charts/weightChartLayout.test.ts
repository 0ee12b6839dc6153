import { calculateWeightTrend } from '../../domain/weightTrend';
import { layOutWeightChart } from './weightChartLayout';

const AREA = { left: 0, right: 100, top: 0, bottom: 100 };

function buildTrend(...entries: [string, number][]) {
  return calculateWeightTrend(entries.map(([date, kg]) => ({ date, kg })));
}

describe('layOutWeightChart', () => {
  it('centers a single point', () => {
    const actual = layOutWeightChart(buildTrend(['2027-01-10', 72]), 'metric', AREA);

    expect(actual.points).toEqual([{ x: 50, y: 50, trendY: 50 }]);
  });

  it('spaces points by date', () => {
    const trend = buildTrend(['2027-01-01', 72], ['2027-01-02', 72], ['2027-01-11', 72]);

    const actual = layOutWeightChart(trend, 'metric', AREA);

    expect(actual.points.map(({ x }) => x)).toEqual([0, 10, 100]);
  });

  it.each([
    ['metric', 72, 72.1, [72, 73]],
    ['metric', 70, 90, [70, 80, 90]],
    ['imperial', 70, 75, [155, 160, 165]],
    ['imperial', 25, 350, [200, 400, 600]],
  ] as const)(
    'has round %s ticks for %d to %d kg',
    (units, firstKg, lastKg, expected) => {
      const trend = buildTrend(['2026-01-01', firstKg], ['2027-01-01', lastKg]);

      const actual = layOutWeightChart(trend, units, AREA);

      expect(actual.ticks.map(({ value }) => value)).toEqual(expected);
    },
  );
});
