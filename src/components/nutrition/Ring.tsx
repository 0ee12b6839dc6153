import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { durationsMs } from '../../theme/tokens';

export interface Arc {
  key: string;
  stroke: string;
  /** Fractions of the circle, clockwise from the top. */
  start: number;
  length: number;
}

export interface RingFrameProps {
  size: number;
  strokeWidth: number;
  isAnimated?: boolean;
  /** Drawn in the center. */
  children?: ReactNode;
}

interface RingProps extends RingFrameProps {
  arcs: readonly Arc[];
  /** SVG definitions that the arcs' strokes refer to. */
  definitions?: ReactNode;
}

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const AnimatedArc = memo(function AnimatedArc({
  strokeDashoffset,
  ...props
}: CircleProps & { strokeDashoffset: number }) {
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(strokeDashoffset, { duration: durationsMs.long }),
  }));
  return <AnimatedCircle {...props} animatedProps={animatedProps} />;
});

export function Ring({
  size,
  strokeWidth,
  arcs,
  definitions,
  isAnimated,
  children,
}: RingProps) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const ArcCircle = isAnimated ? AnimatedArc : Circle;
  // An empty animated arc stays mounted, so that it can grow from zero.
  const drawnArcs = arcs.filter(({ length }) => isAnimated || length > 0);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {definitions}
          <Circle {...circle} stroke={colors.control} />
          {drawnArcs.map(({ key, stroke, start, length }) => (
            <ArcCircle
              key={key}
              {...circle}
              stroke={stroke}
              // A round cap would draw an empty arc as a dot.
              strokeOpacity={length > 0 ? 1 : 0}
              strokeLinecap="round"
              strokeDasharray={circumference}
              strokeDashoffset={circumference * (1 - length)}
              transform={`rotate(${start * 360 - 90} ${center} ${center})`}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
