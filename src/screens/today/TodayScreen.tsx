import { useState } from 'react';

import { Banner } from '../../components/ui/Banner';
import { DateTimeSheet } from '../../components/ui/DateTimeSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { getEndOfDay, toInstant, toLocalDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDaySelection, useSelectedDate } from '../../navigation/selectedDay';
import { useSession } from '../../store/sessionHooks';
import { DayMeals } from './DayMeals';
import { DayTotalsCard } from './DayTotalsCard';
import { WeekStrip } from './WeekStrip';

export function TodayScreen() {
  const navigation = useAppNavigation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const { status } = useSession();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentDate = useCurrentDate();
  const selectedDate = useSelectedDate();
  const selectDate = useDaySelection();
  const date = selectedDate ?? currentDate;
  const { sessionExpired } = strings.today;

  return (
    <Screen
      header={
        <TabHeader
          overline={formatDate(date, 'long')}
          title={formatRelativeDate(date, currentDate)}
          action={
            <>
              {date !== currentDate && (
                <IconButton
                  icon="return-up-forward"
                  label={strings.today.backToToday}
                  color="primary"
                  variant="tinted"
                  onPress={() => selectDate(currentDate)}
                />
              )}
              <IconButton
                icon="calendar-outline"
                label={strings.today.pickDay}
                onPress={() => setIsPickerOpen(true)}
              />
            </>
          }
        />
      }
    >
      {status === 'expired' && (
        <Banner
          icon="lock-closed"
          message={sessionExpired.message}
          action={{
            label: sessionExpired.action,
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      )}
      <WeekStrip
        selectedDate={date}
        currentDate={currentDate}
        onSelectDate={selectDate}
      />
      <DayTotalsCard date={date} />
      <DayMeals date={date} />
      <DateTimeSheet
        isOpen={isPickerOpen}
        title={strings.today.pickDay}
        mode="date"
        value={toInstant(date)}
        maximumDate={getEndOfDay(currentDate)}
        confirmLabel={strings.today.showDay}
        onConfirm={(instant) => selectDate(toLocalDate(instant))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
