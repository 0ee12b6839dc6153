import { useState } from 'react';

import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { addDays, DAYS_PER_WEEK, getWeekStart, type LocalDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useProfile, useWeights } from '../../store/journalHooks';
import { radii } from '../../theme/tokens';
import { CaloriesCard } from './CaloriesCard';
import { ExpenditureCard } from './ExpenditureCard';
import { MacrosCard } from './MacrosCard';
import { useIntakeSummary } from './useIntakeSummary';
import { WeekHeader } from './WeekHeader';
import { WeightCard } from './WeightCard';

interface WeekCardsProps {
  startDate: LocalDate;
  endDate: LocalDate;
  currentDate: LocalDate;
}

function WeekSkeleton() {
  return (
    <>
      <Skeleton height={300} radius={radii.card} />
      <Skeleton height={124} radius={radii.card} />
    </>
  );
}

function WeekCards({ startDate, endDate, currentDate }: WeekCardsProps) {
  const navigation = useAppNavigation();
  const week = useIntakeSummary(startDate, endDate);
  const previousWeek = useIntakeSummary(
    addDays(startDate, -DAYS_PER_WEEK),
    addDays(startDate, -1),
  );

  if (!week) return <WeekSkeleton />;
  if (!week.average) {
    const { title, message, currentWeekMessage, action } = strings.trends.empty;
    const isCurrentWeek = endDate >= currentDate;
    const addMeal = { label: action, onPress: () => navigation.navigate('AddMeal') };
    return (
      <Card>
        <EmptyState
          icon="bar-chart"
          title={title}
          message={isCurrentWeek ? currentWeekMessage : message}
          action={isCurrentWeek ? addMeal : undefined}
        />
      </Card>
    );
  }
  return (
    <>
      <CaloriesCard
        week={week}
        averageKcal={week.average.kcal}
        previousAverageKcal={previousWeek?.average?.kcal}
        currentDate={currentDate}
      />
      <MacrosCard average={week.average} />
    </>
  );
}

export function TrendsScreen() {
  const { firstWeekday } = useServices().locale;
  const { pregnantOrBreastfeeding } = useProfile();
  const weights = useWeights();
  const currentDate = useCurrentDate();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const startDate = addDays(
    getWeekStart(currentDate, firstWeekday),
    -weeksAgo * DAYS_PER_WEEK,
  );
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);

  return (
    <Screen
      header={
        <WeekHeader
          startDate={startDate}
          endDate={endDate}
          weeksAgo={weeksAgo}
          onChange={setWeeksAgo}
        />
      }
    >
      <WeekCards startDate={startDate} endDate={endDate} currentDate={currentDate} />
      <WeightCard weights={weights} endDate={endDate} />
      {!pregnantOrBreastfeeding && (
        <ExpenditureCard weights={weights} currentDate={currentDate} />
      )}
    </Screen>
  );
}
