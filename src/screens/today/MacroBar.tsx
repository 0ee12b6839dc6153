import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MACRO_COLORS } from '../../components/nutrition/appearance';
import { NumberText, Text } from '../../components/ui/Text';
import { calculateRatio, type Macro } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { durationsMs, radii, sizes, spacing } from '../../theme/tokens';

interface MacroBarProps {
  macro: Macro;
  grams: number;
  targetGrams: number | undefined;
  /** The macro's share of the day's energy, which fills the bar when there is no target. */
  energyShare: number;
}

export function MacroBar({ macro, grams, targetGrams, energyShare }: MacroBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatNumber, formatGrams } = useFormatters();
  const name = strings.common.macros[macro];
  const hasTarget = targetGrams !== undefined;
  const ratio = hasTarget
    ? calculateRatio(grams, Math.max(grams, targetGrams))
    : energyShare;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${ratio * 100}%`, { duration: durationsMs.long }),
  }));
  const amount = hasTarget
    ? `${formatNumber(grams)} ${strings.today.ofTarget(formatGrams(targetGrams))}`
    : formatGrams(grams);

  return (
    <View accessible role="group" aria-label={`${name}, ${amount}`} style={styles.bar}>
      <View style={styles.texts}>
        <Text variant="captionStrong">{name}</Text>
        <NumberText variant="captionStrong">
          {hasTarget ? formatNumber(grams) : formatGrams(grams)}
          {hasTarget && (
            <Text
              variant="caption"
              color="textMuted"
            >{` / ${formatGrams(targetGrams)}`}</Text>
          )}
        </NumberText>
      </View>
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: colors[MACRO_COLORS[macro]] },
            fillStyle,
          ]}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { gap: 5 },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  track: { borderRadius: radii.full, backgroundColor: colors.control },
  fill: { height: sizes.macroBar, borderRadius: radii.full },
}));
