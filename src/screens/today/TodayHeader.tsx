import { useState } from 'react';

import { DateTimeSheet } from '../../components/ui/DateTimeSheet';
import { IconButton } from '../../components/ui/IconButton';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { getEndOfDay, toInstant, toLocalDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useDaySelection, useSelectedDate } from '../../navigation/selectedDay';

/** The selected day's name, with the buttons that select another. */
export function TodayHeader() {
  const { formatDate, formatRelativeDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentDate = useCurrentDate();
  const date = useSelectedDate();
  const selectDate = useDaySelection();

  return (
    <>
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
    </>
  );
}
