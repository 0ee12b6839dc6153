import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';

const MIN_BAR_HEIGHT = 4;

interface WaveformProps {
  /** One value from 0 to 1 per bar. */
  amplitudes: number[];
  height: number;
  /** The fraction of the bars, from the left, that is highlighted. */
  progress?: number;
  style?: StyleProp<ViewStyle>;
}

export function Waveform({ amplitudes, height, progress = 1, style }: WaveformProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.waveform, { height }, style]}>
      {amplitudes.map((amplitude, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < progress * amplitudes.length && styles.highlightedBar,
            { height: Math.max(MIN_BAR_HEIGHT, amplitude * height) },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 3, flexShrink: 1, borderRadius: 2, backgroundColor: colors.control },
  highlightedBar: { backgroundColor: colors.primary },
}));
