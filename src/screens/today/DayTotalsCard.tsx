import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { NumberText, Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { LocalDate } from '../../domain/dates';
import { calculateMacroShares, MACROS, sumMealNutrients } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDayMeals, useTargets } from '../../store/journalHooks';
import { sizes, spacing } from '../../theme/tokens';
import { CalorieRing } from './CalorieRing';
import { MacroBar } from './MacroBar';

const NARROW_WINDOW_WIDTH = 375;
const NARROW_RING_SIZE = 98;
const MIN_BAR_WIDTH = 118;

export function DayTotalsCard({ date }: { date: LocalDate }) {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { formatNumber, formatKcal } = useFormatters();
  const targets = useTargets();
  const totals = sumMealNutrients(useDayMeals(date));
  const isNarrow = width < NARROW_WINDOW_WIDTH;
  const shares = calculateMacroShares(totals);
  return (
    <Card variant="raised" style={[styles.card, isNarrow && styles.narrowCard]}>
      <CalorieRing
        totals={totals}
        targetKcal={targets.kcal}
        size={isNarrow ? NARROW_RING_SIZE : sizes.ring}
      />
      {/* With large text the bars no longer fit beside the ring, and wrap below it. */}
      <View style={[styles.bars, { flexBasis: MIN_BAR_WIDTH * fontScale }]}>
        {targets.kcal === undefined ? (
          <TextButton
            isCompact
            label={strings.today.setTargets}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Targets')}
            style={styles.link}
          />
        ) : (
          <NumberText variant="caption" color="textMuted">
            <Text variant="captionStrong" color="primary">
              {formatNumber(totals.kcal)}
            </Text>
            {` ${strings.today.ofTarget(formatKcal(targets.kcal))}`}
          </NumberText>
        )}
        {MACROS.map((macro) => (
          <MacroBar
            key={macro}
            macro={macro}
            grams={totals[macro]}
            targetGrams={targets[macro]}
            energyShare={shares[macro]}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
  },
  narrowCard: { padding: spacing.block, gap: spacing.md },
  bars: { flexGrow: 1, flexShrink: 1, gap: spacing.md },
  link: { alignSelf: 'flex-start' },
});
