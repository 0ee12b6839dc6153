import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import Svg, { Line } from 'react-native-svg';

import type { LocalDate } from '../../domain/dates';
import type { DailyIntake } from '../../domain/intakeSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { ChartLabel } from './ChartLabel';
import { useLayoutWidth } from './useLayoutWidth';

const PLOT_HEIGHT = 112;
const PLOT_TOP_PADDING = 6;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_SHARE = 0.6;
const LEGEND_LINE_WIDTH = 20;
const UNSELECTED_ALPHA_HEX = '8C';

interface CalorieBarsProps {
  days: readonly DailyIntake[];
  targetKcal: number | undefined;
  selectedDate: LocalDate | undefined;
  /** Later days cannot be pressed. */
  currentDate: LocalDate;
  summary: string;
  onPress: (date: LocalDate) => void;
}

function DashedLine({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={1}>
      <Line
        x1={0}
        x2={width}
        y1={0.5}
        y2={0.5}
        stroke={colors.textMuted}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

export function CalorieBars({
  days,
  targetKcal,
  selectedDate,
  currentDate,
  summary,
  onPress,
}: CalorieBarsProps) {
  const { colors } = useTheme();
  const { formatDate, formatKcal, formatNumber } = useFormatters();
  const { width, onLayout } = useLayoutWidth();
  const columnWidth = width / days.length;
  const barWidth = columnWidth * BAR_WIDTH_SHARE;
  const barGap = columnWidth - barWidth;
  const maxKcal = Math.max(
    1,
    targetKcal ?? 0,
    ...days.map((day) => day.totals?.kcal ?? 0),
  );
  const targetY = PLOT_TOP_PADDING + PLOT_HEIGHT * (1 - (targetKcal ?? 0) / maxKcal);

  const bars = days.map(({ date, totals }) => {
    const color = colors.ringEnd + (date === selectedDate ? '' : UNSELECTED_ALPHA_HEX);
    return {
      value: Math.max(totals?.kcal ?? 0, (maxKcal * MIN_BAR_HEIGHT) / PLOT_HEIGHT),
      frontColor: totals ? color : colors.control,
    };
  });

  return (
    <View role="group" aria-label={summary} onLayout={onLayout}>
      {targetKcal !== undefined && (
        <View style={styles.legend}>
          <DashedLine width={LEGEND_LINE_WIDTH} />
          <ChartLabel>
            {strings.trends.calories.target(formatNumber(targetKcal))}
          </ChartLabel>
        </View>
      )}
      <View>
        {width > 0 && (
          <View aria-hidden style={styles.plot}>
            {/* A margin centers the bars, because BarChart applies `initialSpacing` twice. */}
            <View style={{ marginLeft: barGap / 2 }}>
              <BarChart
                data={bars}
                maxValue={maxKcal}
                width={width}
                height={PLOT_HEIGHT}
                barWidth={barWidth}
                spacing={barGap}
                initialSpacing={0}
                yAxisExtraHeight={PLOT_TOP_PADDING}
                endSpacing={0}
                barBorderRadius={spacing.sm}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisThickness={0}
                hideAxesAndRules
                disablePress
                disableScroll
              />
            </View>
            {targetKcal !== undefined && (
              <View style={[styles.targetLine, { top: targetY }]}>
                <DashedLine width={width} />
              </View>
            )}
          </View>
        )}
        {/* The library's own bars have no accessible name, and a short one is hard to hit. */}
        <View style={styles.columns}>
          {days.map(({ date, totals }) => (
            <Touchable
              key={date}
              label={`${formatDate(date, 'long')}, ${totals ? formatKcal(totals.kcal) : strings.trends.calories.nothingLogged}`}
              disabled={date > currentDate && !totals}
              onPress={() => onPress(date)}
              style={styles.column}
            >
              <ChartLabel
                variant={date === selectedDate ? 'captionStrong' : 'caption'}
                color={date === selectedDate ? 'text' : 'textMuted'}
              >
                {formatDate(date, 'weekdayInitial')}
              </ChartLabel>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  legend: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 6 },
  targetLine: { position: 'absolute', left: 0 },
  columns: { flexDirection: 'row' },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_TOP_PADDING + PLOT_HEIGHT + spacing.sm,
  },
});
