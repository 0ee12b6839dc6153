import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { NumberText, Text } from '../../components/ui/Text';
import type { UnitSystem } from '../../domain/records';
import {
  type AvailableSuggestion,
  FAT_ENERGY_SHARE,
  PROTEIN_GRAMS_PER_KG,
} from '../../domain/targetSuggestion';
import { formatTypedNumber } from '../../domain/typedNumbers';
import { convertToFeetAndInches, createWeightFormatter } from '../../domain/units';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';

const text = strings.targets.breakdown;

function formatHeight(heightCm: number, units: UnitSystem, languageTag: string): string {
  if (units === 'metric') return text.heightCm(formatTypedNumber(heightCm, languageTag));
  const { feet, inches } = convertToFeetAndInches(heightCm);
  return text.heightImperial(feet, formatTypedNumber(inches, languageTag));
}

function Step({
  label,
  value,
  detail,
}: {
  label: string;
  value: string;
  detail: string;
}) {
  return (
    <View accessible style={styles.step}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{label}</Text>
        <NumberText variant="bodyStrong">{value}</NumberText>
      </View>
      <Text variant="caption" color="textMuted">
        {detail}
      </Text>
    </View>
  );
}

interface SuggestionBreakdownProps {
  suggestion: AvailableSuggestion;
  units: UnitSystem;
}

export function SuggestionBreakdown({ suggestion, units }: SuggestionBreakdownProps) {
  const { languageTag } = useServices().locale;
  const { formatKcal, formatNumber } = useFormatters();
  const { restingKcal, age, heightCm, weightKg, activity, activityFactor } = suggestion;

  return (
    <Card style={styles.card}>
      <SectionHeader title={text.title} />
      <Step
        label={text.resting}
        value={formatKcal(restingKcal)}
        detail={text.restingDetail(
          age,
          formatHeight(heightCm, units, languageTag),
          createWeightFormatter(units, languageTag).formatWeight(weightKg),
        )}
      />
      <Step
        label={text.activity}
        value={text.factor(formatTypedNumber(activityFactor, languageTag, 3))}
        detail={
          activity ? strings.profile.activities[activity].label : text.activityAssumed
        }
      />
      <Divider />
      <Step
        label={text.total}
        value={formatKcal(suggestion.targets.kcal)}
        detail={text.macroDetail(
          formatNumber(PROTEIN_GRAMS_PER_KG, 1),
          Math.round(FAT_ENERGY_SHARE * 100),
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  step: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
