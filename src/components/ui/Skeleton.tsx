import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

const PULSE = { duration: 700 };

/** A pulsing block that has the shape of content that is loading. */
export function Skeleton({ width = '100%', height = 14, radius = 7 }: SkeletonProps) {
  const { colors } = useTheme();
  const pulse = useAnimatedStyle(() => ({
    opacity: withRepeat(withSequence(withTiming(0.45, PULSE), withTiming(1, PULSE)), -1),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.control },
        pulse,
      ]}
    />
  );
}
