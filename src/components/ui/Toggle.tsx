import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { createStyles } from '../../theme/createStyles';
import { durationsMs, radii } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

export function Toggle({ label, value, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  const selectValue = useSelectionHandler(onChange);
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.short }),
      },
    ],
  }));
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      hitSlop={8}
      onPress={() => selectValue(!value)}
      style={[styles.track, value && styles.checked]}
    >
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  checked: { backgroundColor: colors.ringEnd },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.card,
  },
}));
