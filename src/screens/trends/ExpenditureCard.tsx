import { StyleSheet, View } from 'react-native';

import { FigureText } from '../../components/charts/FigureText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Skeleton } from '../../components/ui/Skeleton';
import { NumberText, Text } from '../../components/ui/Text';
import { DAYS_PER_WEEK, type LocalDate } from '../../domain/dates';
import {
  type EnergyExpenditure,
  estimateEnergyExpenditure,
  getExpenditureWindow,
  type MeasuredExpenditure,
  MIN_COMPLETE_DAY_COUNT,
  MIN_WEIGHT_SPAN_DAYS,
} from '../../domain/energyExpenditure';
import type { WeightEntry } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import { useIntakeSummary } from './useIntakeSummary';

const text = strings.trends.expenditure;

/** A smaller weekly change would display as 0.0 kg. */
const MIN_WEEKLY_CHANGE_KG = 0.05;

const roundToTens = (kcal: number) => Math.round(kcal / 10) * 10;

function Note({ children }: { children: string }) {
  return (
    <Text variant="caption" color="textMuted">
      {children}
    </Text>
  );
}

interface RequirementProps {
  label: string;
  count: number;
  requiredCount: number;
}

function Requirement({ label, count, requiredCount }: RequirementProps) {
  const isMet = count >= requiredCount;
  return (
    <View accessible style={styles.requirement}>
      <Icon
        name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
        color={isMet ? 'primary' : 'textMuted'}
      />
      <Text variant="caption" style={styles.requirementLabel}>
        {label}
      </Text>
      <NumberText variant="captionStrong">
        {text.progress(Math.min(count, requiredCount), requiredCount)}
      </NumberText>
    </View>
  );
}

function Measurement({ result }: { result: MeasuredExpenditure }) {
  const { formatKcal, formatNumber } = useFormatters();
  const { formatWeight } = useWeightFormatter();
  const intake = formatKcal(result.averageIntakeKcal);
  const weeklyChangeKg = Math.abs(result.trendKgPerDay) * DAYS_PER_WEEK;
  const explanation =
    weeklyChangeKg < MIN_WEEKLY_CHANGE_KG
      ? text.explainSteady(intake, result.completeDayCount)
      : text.explainChange(
          intake,
          result.completeDayCount,
          result.trendKgPerDay < 0,
          formatWeight(weeklyChangeKg),
        );
  return (
    <>
      <FigureText
        value={formatNumber(roundToTens(result.kcal))}
        unit={strings.trends.calories.perDay}
      />
      <Text variant="caption">{explanation}</Text>
      <Note>{text.margin(formatKcal(roundToTens(result.standardErrorKcal)))}</Note>
    </>
  );
}

function ExpenditureDetails({ result }: { result: EnergyExpenditure }) {
  if (result.status === 'implausible') return <Note>{text.implausible}</Note>;
  return (
    <>
      {result.status === 'measured' ? (
        <Measurement result={result} />
      ) : (
        <>
          <Note>{text.intro}</Note>
          <Requirement
            label={text.loggedDays}
            count={result.completeDayCount}
            requiredCount={MIN_COMPLETE_DAY_COUNT}
          />
          <Requirement
            label={text.weightSpan}
            count={result.weightSpanDays}
            requiredCount={MIN_WEIGHT_SPAN_DAYS}
          />
        </>
      )}
      {result.partialDayCount > 0 && (
        <Note>{text.partialDays(result.partialDayCount)}</Note>
      )}
    </>
  );
}

interface ExpenditureCardProps {
  weights: readonly WeightEntry[];
  currentDate: LocalDate;
}

export function ExpenditureCard({ weights, currentDate }: ExpenditureCardProps) {
  const { startDate, endDate } = getExpenditureWindow(currentDate);
  const intake = useIntakeSummary(startDate, endDate);
  return (
    <Card style={styles.card}>
      <SectionHeader title={text.title} detail={text.period} />
      {intake ? (
        <ExpenditureDetails
          result={estimateEnergyExpenditure(intake.days, weights, currentDate)}
        />
      ) : (
        <Skeleton height={72} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  requirement: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  requirementLabel: { flex: 1 },
});
