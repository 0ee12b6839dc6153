import type { UnitSystem } from '../../domain/records';
import { convertFromKg } from '../../domain/units';
import type { WeightTrendPoint } from '../../domain/weightTrend';

/** In the displayed unit. A narrower axis would make scale noise look like a change. */
const MIN_AXIS_SPAN = 2;
const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100];
const LARGEST_TICK_STEP = 200;
const MAX_TICK_INTERVAL_COUNT = 4;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface WeightChartLayout {
  points: { x: number; y: number; trendY: number }[];
  ticks: { value: number; y: number }[];
}

function listTickValues(min: number, max: number): number[] {
  const step =
    TICK_STEPS.find((candidate) => (max - min) / candidate < MAX_TICK_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP;
  const firstIndex = Math.ceil(min / step);
  const tickCount = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * step);
}

/** Positions one or more `trend` points by date and weight. A single point is centered. */
export function layOutWeightChart(
  trend: readonly WeightTrendPoint[],
  units: UnitSystem,
  area: PlotArea,
): WeightChartLayout {
  const weightsKg = trend.flatMap(({ kg, trendKg }) => [kg, trendKg]);
  const lowest = convertFromKg(
    weightsKg.reduce((a, b) => Math.min(a, b)),
    units,
  );
  const highest = convertFromKg(
    weightsKg.reduce((a, b) => Math.max(a, b)),
    units,
  );
  const span = Math.max(highest - lowest, MIN_AXIS_SPAN);
  const min = (lowest + highest - span) / 2;
  const dayCount = trend.at(-1)?.dayOffset ?? 0;

  const getX = (dayOffset: number) =>
    area.left + (dayCount > 0 ? dayOffset / dayCount : 0.5) * (area.right - area.left);
  const getY = (weight: number) =>
    area.bottom - ((weight - min) / span) * (area.bottom - area.top);

  return {
    points: trend.map(({ dayOffset, kg, trendKg }) => ({
      x: getX(dayOffset),
      y: getY(convertFromKg(kg, units)),
      trendY: getY(convertFromKg(trendKg, units)),
    })),
    ticks: listTickValues(min, min + span).map((value) => ({ value, y: getY(value) })),
  };
}
