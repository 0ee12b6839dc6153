import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components/ui/Chip';
import { DateTimeSheet } from '../../../components/ui/DateTimeSheet';
import {
  getEndOfDay,
  toInstant,
  toLocalDate,
  type LocalDate,
} from '../../../domain/dates';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useFormatters } from '../../../hooks/useFormatters';
import { strings } from '../../../i18n';

interface DraftDateChipProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Names the day that the meal goes to, unless that is today. */
export function DraftDateChip({ date, onChange }: DraftDateChipProps) {
  const currentDate = useCurrentDate();
  const { formatRelativeDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (date === currentDate) return null;
  return (
    <View style={styles.row}>
      <Chip
        hasMenu
        icon="calendar-outline"
        iconColor="primary"
        label={strings.meal.add.loggingFor(formatRelativeDate(date, currentDate))}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimeSheet
        isOpen={isPickerOpen}
        title={strings.meal.add.chooseDay}
        mode="date"
        value={toInstant(date)}
        maximumDate={getEndOfDay(currentDate)}
        onConfirm={(value) => onChange(toLocalDate(value))}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center' } });
