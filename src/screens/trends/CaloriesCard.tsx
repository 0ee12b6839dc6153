import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CalorieBars } from '../../components/charts/CalorieBars';
import { FigureText } from '../../components/charts/FigureText';
import { Card } from '../../components/ui/Card';
import { Divider } from '../../components/ui/Divider';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { NumberText, Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { LocalDate } from '../../domain/dates';
import type { IntakeSummary } from '../../domain/intakeSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { strings } from '../../i18n';
import { useDayNavigation } from '../../navigation/selectedDay';
import { useTargets } from '../../store/journalHooks';
import { spacing } from '../../theme/tokens';

const text = strings.trends.calories;

interface CaloriesCardProps {
  week: IntakeSummary;
  averageKcal: number;
  previousAverageKcal: number | undefined;
  currentDate: LocalDate;
}

export const CaloriesCard = memo(function CaloriesCard({
  week,
  averageKcal,
  previousAverageKcal,
  currentDate,
}: CaloriesCardProps) {
  const openDay = useDayNavigation();
  const { formatDate, formatKcal, formatNumber } = useFormatters();
  const targetKcal = useTargets().kcal;
  const [pressedDate, setPressedDate] = useState<LocalDate>();
  const selectedDay =
    week.days.find((day) => day.date === pressedDate) ??
    week.days.filter((day) => day.totals).at(-1);

  // The first press shows the day's figure, and a second one opens the day.
  const handleBarPress = useSelectionHandler((date: LocalDate) =>
    date === pressedDate ? openDay(date) : setPressedDate(date),
  );

  function describeChange(previousKcal: number): string {
    const change = Math.round(averageKcal) - Math.round(previousKcal);
    const describeAmount = change > 0 ? text.more : text.less;
    const description =
      change === 0 ? text.same : describeAmount(formatKcal(Math.abs(change)));
    const isCurrentWeek = week.days.some((day) => day.date === currentDate);
    return isCurrentWeek ? text.unfinished(description) : description;
  }

  return (
    <Card style={styles.card}>
      <View>
        <SectionHeader title={text.title} detail={text.loggedDays(week.loggedDayCount)} />
        <FigureText value={formatNumber(averageKcal)} unit={text.perDay} />
        {previousAverageKcal !== undefined && (
          <Text variant="caption" color="textMuted">
            {describeChange(previousAverageKcal)}
          </Text>
        )}
      </View>
      <CalorieBars
        days={week.days}
        targetKcal={targetKcal}
        selectedDate={selectedDay?.date}
        currentDate={currentDate}
        summary={text.describeChart(
          formatKcal(averageKcal),
          targetKcal === undefined ? undefined : formatKcal(targetKcal),
        )}
        onPress={handleBarPress}
      />
      <Divider />
      {selectedDay && (
        <View style={styles.selectedDay}>
          <Text variant="caption" color="textMuted" style={styles.selectedText}>
            {`${formatDate(selectedDay.date, 'medium')} · `}
            <NumberText variant="captionStrong">
              {selectedDay.totals
                ? formatKcal(selectedDay.totals.kcal)
                : text.nothingLogged}
            </NumberText>
          </Text>
          <TextButton
            isCompact
            label={text.openDay}
            trailingIcon="chevron-forward"
            onPress={() => openDay(selectedDay.date)}
          />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  selectedDay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  selectedText: { flexGrow: 1, flexShrink: 1 },
});
