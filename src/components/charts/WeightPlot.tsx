import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { UnitSystem } from '../../domain/records';
import type { WeightTrendPoint } from '../../domain/weightTrend';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/theme';
import { ChartLabel } from './ChartLabel';
import { layOutWeightChart } from './weightChartLayout';

export const AXIS_WIDTH = 32;
const HORIZONTAL_INSET = 6;
const VERTICAL_INSET = 10;
const LABEL_HALF_HEIGHT = 8;

/** Above this, the entries are drawn as small dots in one path instead of one view each. */
const MAX_MARKER_COUNT = 20;
const MAX_LARGE_DOT_COUNT = 120;

interface WeightPlotProps {
  trend: readonly WeightTrendPoint[];
  units: UnitSystem;
  width: number;
  height: number;
}

const formatCoordinates = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

export function WeightPlot({ trend, units, width, height }: WeightPlotProps) {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const area = {
    left: AXIS_WIDTH + HORIZONTAL_INSET,
    right: width - HORIZONTAL_INSET,
    top: VERTICAL_INSET,
    bottom: height - VERTICAL_INSET,
  };
  const { points, ticks } = layOutWeightChart(trend, units, area);
  const linePath = `M${points.map(({ x, trendY }) => formatCoordinates(x, trendY)).join('L')}`;
  const hasMarkers = points.length <= MAX_MARKER_COUNT;

  return (
    <>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id="weightArea" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.ringEnd} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.ringEnd} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        {ticks.map(({ value, y }) => (
          <Line
            key={value}
            x1={AXIS_WIDTH}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.border}
          />
        ))}
        {points.length > 1 && (
          <Path d={`${linePath}V${height}H${area.left}Z`} fill="url(#weightArea)" />
        )}
        {!hasMarkers && (
          <Path
            d={points.map(({ x, y }) => `M${formatCoordinates(x, y)}h0.1`).join('')}
            stroke={colors.textMuted}
            strokeOpacity={0.6}
            strokeWidth={points.length <= MAX_LARGE_DOT_COUNT ? 4 : 1.5}
            strokeLinecap="round"
          />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {hasMarkers &&
          points.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={3.5}
              fill={colors.card}
              stroke={colors.primary}
              strokeWidth={2}
            />
          ))}
      </Svg>
      {ticks.map(({ value, y }) => (
        <ChartLabel key={value} style={[styles.tick, { top: y - LABEL_HALF_HEIGHT }]}>
          {formatNumber(value)}
        </ChartLabel>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ tick: { position: 'absolute', left: 0 } });
