import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FigureText } from '../../components/charts/FigureText';
import { WeightChart } from '../../components/charts/WeightChart';
import { Card } from '../../components/ui/Card';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { LocalDate } from '../../domain/dates';
import type { WeightEntry } from '../../domain/records';
import { selectChartEntries } from '../../domain/weightTrend';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

interface WeightCardProps {
  weights: readonly WeightEntry[];
  endDate: LocalDate;
}

export function WeightCard({ weights, endDate }: WeightCardProps) {
  const navigation = useAppNavigation();
  const { formatValue, unitSymbol } = useWeightFormatter();
  const entries = useMemo(() => selectChartEntries(weights, endDate), [weights, endDate]);
  const latest = entries.at(-1);
  const hasWeights = weights.length > 0;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={strings.weight.title}
        action={
          <TextButton
            isCompact
            label={hasWeights ? strings.weight.history : strings.weight.add}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Weight')}
          />
        }
      />
      {latest ? (
        <>
          <FigureText value={formatValue(latest.kg)} unit={unitSymbol} />
          <WeightChart entries={entries} height={104} />
        </>
      ) : (
        <Text color="textMuted">
          {hasWeights ? strings.trends.weightEmptyBefore : strings.trends.weightEmpty}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
