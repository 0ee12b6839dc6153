import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MacroSplitBar } from '../../components/nutrition/MacroSplitBar';
import { ProgressRing } from '../../components/nutrition/ProgressRing';
import { Card } from '../../components/ui/Card';
import { NumberText, Text } from '../../components/ui/Text';
import { sumNutrients } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { durationsMs, radii, spacing } from '../../theme/tokens';

const { welcome } = strings.auth;

const EXAMPLE_ITEMS = [
  { name: welcome.exampleEggs, kcal: 143, proteinG: 12.6, carbsG: 0.7, fatG: 9.5 },
  { name: welcome.exampleToast, kcal: 79, proteinG: 2.7, carbsG: 14.7, fatG: 1 },
];
const EXAMPLE_TOTALS = sumNutrients(EXAMPLE_ITEMS);

/** A typed meal and its estimate. Screen readers get one sentence for the whole picture. */
export function WelcomeIllustration() {
  const styles = useStyles();
  const { formatKcal, formatNumber } = useFormatters();
  return (
    <View
      role="img"
      accessible
      aria-label={welcome.exampleLabel}
      style={styles.container}
    >
      <Animated.View
        entering={FadeInDown.duration(durationsMs.long)}
        style={styles.bubble}
      >
        <Text variant="field" color="onPrimary" allowFontScaling={false}>
          {welcome.exampleText}
        </Text>
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(durationsMs.long).delay(durationsMs.medium)}
      >
        <Card variant="raised" style={styles.card}>
          <ProgressRing progress={0.72} size={96} strokeWidth={9}>
            <NumberText variant="title" allowFontScaling={false} style={styles.total}>
              {formatNumber(EXAMPLE_TOTALS.kcal)}
            </NumberText>
            <Text variant="small" color="textMuted" allowFontScaling={false}>
              {strings.common.kcal}
            </Text>
          </ProgressRing>
          <View style={styles.items}>
            {EXAMPLE_ITEMS.map(({ name, kcal }) => (
              <View key={name} style={styles.item}>
                <Text variant="bodyStrong" allowFontScaling={false}>
                  {name}
                </Text>
                <NumberText variant="caption" color="textMuted" allowFontScaling={false}>
                  {formatKcal(kcal)}
                </NumberText>
              </View>
            ))}
            <MacroSplitBar macros={EXAMPLE_TOTALS} height={6} />
          </View>
        </Card>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.md, paddingHorizontal: 10 },
  bubble: {
    alignSelf: 'flex-end',
    paddingHorizontal: 18,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: 18 },
  total: { fontSize: 22, lineHeight: 26 },
  items: { flex: 1, gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
