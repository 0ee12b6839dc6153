export interface WeightedPoint {
  x: number;
  y: number;
  weight: number;
}

export interface LineFit {
  slope: number;
  /** The fitted value at x = 0. */
  intercept: number;
  /** The weighted sum of squared deviations of x; the slope's variance is σ² over it. */
  xSumOfSquares: number;
}

/** Fits a line to one or more `points` by weighted least squares. */
export function fitLine(points: readonly WeightedPoint[]): LineFit {
  const sumWeighted = (getValue: (point: WeightedPoint) => number) =>
    points.reduce((sum, point) => sum + point.weight * getValue(point), 0);

  const totalWeight = sumWeighted(() => 1);
  const meanX = sumWeighted(({ x }) => x) / totalWeight;
  const meanY = sumWeighted(({ y }) => y) / totalWeight;
  const xSumOfSquares = sumWeighted(({ x }) => (x - meanX) ** 2);
  const sumOfProducts = sumWeighted(({ x, y }) => (x - meanX) * (y - meanY));
  const slope = xSumOfSquares > 0 ? sumOfProducts / xSumOfSquares : 0;
  return { slope, intercept: meanY - slope * meanX, xSumOfSquares };
}

/** Returns 0 for an empty list. */
export function calculateMedian(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const lower = sorted[Math.floor((sorted.length - 1) / 2)] ?? 0;
  const upper = sorted[Math.floor(sorted.length / 2)] ?? 0;
  return (lower + upper) / 2;
}
