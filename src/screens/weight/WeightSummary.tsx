import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { FigureText } from '../../components/charts/FigureText';
import { WeightChart } from '../../components/charts/WeightChart';
import { Card } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { NumberText } from '../../components/ui/Text';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import type { WeightEntry } from '../../domain/records';
import { DEFAULT_CHART_DAY_COUNT, selectChartEntries } from '../../domain/weightTrend';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

const DAYS_PER_YEAR = 365;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;
const RANGES = ['quarter', 'year', 'all'] as const;
const RANGE_DAY_COUNTS = { quarter: DEFAULT_CHART_DAY_COUNT, year: DAYS_PER_YEAR };
const RANGE_OPTIONS = RANGES.map((value) => ({
  value,
  label: strings.weight.ranges[value],
}));

function formatDuration(dayCount: number): string {
  const { days, weeks, months, years } = strings.weight;
  if (dayCount < 2 * DAYS_PER_WEEK) return days(dayCount);
  if (dayCount < 12 * DAYS_PER_WEEK) return weeks(Math.round(dayCount / DAYS_PER_WEEK));
  if (dayCount < 2 * DAYS_PER_YEAR) return months(Math.round(dayCount / DAYS_PER_MONTH));
  return years(Math.round(dayCount / DAYS_PER_YEAR));
}

interface WeightSummaryProps {
  /** Oldest first. */
  entries: readonly WeightEntry[];
  latest: WeightEntry;
}

export function WeightSummary({ entries, latest }: WeightSummaryProps) {
  const styles = useStyles();
  const { formatValue, formatChange, unitSymbol } = useWeightFormatter();
  const [range, setRange] = useState<(typeof RANGES)[number]>('quarter');
  const chartEntries = useMemo(
    () =>
      range === 'all'
        ? entries
        : selectChartEntries(entries, latest.date, RANGE_DAY_COUNTS[range]),
    [entries, latest.date, range],
  );
  const first = chartEntries[0] ?? latest;
  const hasOlderEntries = range !== 'quarter' || chartEntries.length < entries.length;

  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.header}>
        <View>
          <SectionHeader title={strings.weight.latest} />
          <FigureText value={formatValue(latest.kg)} unit={unitSymbol} />
        </View>
        {first.date !== latest.date && (
          <View style={styles.change}>
            <NumberText variant="captionStrong">
              {strings.weight.changeOver(
                `${formatChange(first.kg, latest.kg)} ${unitSymbol}`,
                formatDuration(countDaysBetween(first.date, latest.date)),
              )}
            </NumberText>
          </View>
        )}
      </View>
      <WeightChart entries={chartEntries} height={132} />
      {hasOlderEntries && (
        <SegmentedControl
          label={strings.weight.rangeLabel}
          options={RANGE_OPTIONS}
          value={range}
          onChange={setRange}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  change: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
