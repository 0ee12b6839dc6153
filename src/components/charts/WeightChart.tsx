import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeightEntry } from '../../domain/records';
import { calculateWeightTrend } from '../../domain/weightTrend';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { usePreferences } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';
import { ChartLabel } from './ChartLabel';
import { useLayoutWidth } from './useLayoutWidth';
import { AXIS_WIDTH, WeightPlot } from './WeightPlot';

/** From this span on, an axis date without its year is ambiguous. */
const LONG_SPAN_DAYS = 180;

interface WeightChartProps {
  /** Oldest first. */
  entries: readonly WeightEntry[];
  height: number;
}

/** Draws the entries as points, spaced by date, and their trend as a line. */
export function WeightChart({ entries, height }: WeightChartProps) {
  const { units } = usePreferences();
  const currentDate = useCurrentDate();
  const { formatDate, formatNumber } = useFormatters();
  const { formatWeight } = useWeightFormatter();
  const { width, onLayout } = useLayoutWidth();
  const trend = useMemo(() => calculateWeightTrend(entries), [entries]);
  const first = trend[0];
  const last = trend.at(-1);
  if (!first || !last) return null;

  const text = strings.weight.chart;
  const isSingle = first === last;
  const needsYear =
    last.dayOffset >= LONG_SPAN_DAYS || last.date.slice(0, 4) !== currentDate.slice(0, 4);
  const formatAxisDate = ({ date }: WeightEntry) =>
    formatDate(date, needsYear ? 'shortWithYear' : 'short');
  const describeEntry = (entry: WeightEntry) =>
    text.describeEntry(formatWeight(entry.kg), formatAxisDate(entry));
  const summary = isSingle
    ? text.describeSingle(describeEntry(first))
    : text.describeMany(
        formatNumber(trend.length),
        describeEntry(first),
        describeEntry(last),
        formatWeight(last.trendKg),
      );

  return (
    <View accessible role="img" aria-label={summary} onLayout={onLayout}>
      <View style={{ height }}>
        {width > 0 && (
          <WeightPlot trend={trend} units={units} width={width} height={height} />
        )}
      </View>
      <View style={[styles.dates, isSingle && styles.singleDate]}>
        <ChartLabel>{formatAxisDate(first)}</ChartLabel>
        {!isSingle && <ChartLabel>{formatAxisDate(last)}</ChartLabel>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginLeft: AXIS_WIDTH,
  },
  singleDate: { justifyContent: 'center' },
});
