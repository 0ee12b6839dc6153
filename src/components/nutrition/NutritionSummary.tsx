import { StyleSheet, View } from 'react-native';

import { MACROS, type Nutrients } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { NumberText, Text } from '../ui/Text';
import { MacroFigure } from './MacroFigure';
import { MacroSplitBar } from './MacroSplitBar';

interface NutritionSummaryProps {
  nutrients: Partial<Nutrients>;
  /** The caption under the kcal figure, such as "kcal total". */
  kcalCaption: string;
}

export function NutritionSummary({ nutrients, kcalCaption }: NutritionSummaryProps) {
  const { formatNumber } = useFormatters();
  const { kcal, proteinG = 0, carbsG = 0, fatG = 0 } = nutrients;
  const kcalText = kcal === undefined ? '–' : formatNumber(kcal);
  return (
    <Card variant="raised" style={styles.card}>
      <View style={styles.figures}>
        <View
          style={styles.kcal}
          accessible
          role="group"
          aria-label={`${kcalText} ${kcalCaption}`}
        >
          <NumberText variant="figure">{kcalText}</NumberText>
          <Text variant="small" color="textMuted">
            {kcalCaption}
          </Text>
        </View>
        <View style={[styles.figures, styles.macros]}>
          {MACROS.map((macro) => (
            <MacroFigure key={macro} macro={macro} grams={nutrients[macro]} />
          ))}
        </View>
      </View>
      <MacroSplitBar macros={{ proteinG, carbsG, fatG }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.block },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  kcal: { flexGrow: 1 },
  macros: { flexGrow: 2, flexShrink: 1 },
});
