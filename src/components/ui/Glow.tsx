import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

interface GlowProps {
  /** The center and radii, as percentages of the parent's size. */
  centerX?: number;
  centerY?: number;
  radiusX?: number;
  radiusY?: number;
}

/** A soft green light behind the parent's content, at its top right by default. */
export const Glow = memo(function Glow({
  centerX = 100,
  centerY = 0,
  radiusX = 45,
  radiusY = 90,
}: GlowProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            gradientTransform={`translate(${centerX} ${centerY}) scale(${radiusX} ${radiusY})`}
            cx={0}
            cy={0}
            r={1}
          >
            <Stop offset={0} stopColor={colors.glow} stopOpacity={0.15} />
            <Stop offset={1} stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
