import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { DateTimeSheet } from '../../components/ui/DateTimeSheet';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { toInstant, toLocalDate } from '../../domain/dates';
import { RANGE_PRESETS, type DateRange } from '../../export/dateRange';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';
import type { ExportRange } from './useExportRange';

// Bounds the number of days that a report iterates over.
const EARLIEST_DATE = '2000-01-01';

export function DateRangePicker({
  range,
  preset: selectedPreset,
  latestDate,
  selectPreset,
  selectDate,
}: ExportRange) {
  const { presets, custom, rangeEnds, rangeTitle } = strings.export;
  const { formatDate } = useFormatters();
  const [editedEnd, setEditedEnd] = useState<keyof DateRange>();

  return (
    <>
      <View role="radiogroup" aria-label={rangeTitle} style={styles.presets}>
        {RANGE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={presets[preset]}
            isSelected={preset === selectedPreset}
            onPress={() => selectPreset(preset)}
          />
        ))}
        <Chip
          label={custom}
          isSelected={!selectedPreset}
          onPress={() => setEditedEnd('start')}
        />
      </View>
      <MenuGroup>
        {(['start', 'end'] as const).map((rangeEnd) => (
          <MenuRow
            key={rangeEnd}
            label={rangeEnds[rangeEnd]}
            value={formatDate(range[rangeEnd], 'mediumWithYear')}
            onPress={() => setEditedEnd(rangeEnd)}
          />
        ))}
      </MenuGroup>
      {editedEnd && (
        <DateTimeSheet
          isOpen
          title={rangeEnds[editedEnd]}
          mode="date"
          value={toInstant(range[editedEnd])}
          minimumDate={toInstant(EARLIEST_DATE)}
          maximumDate={toInstant(latestDate)}
          onConfirm={(instant) => selectDate(editedEnd, toLocalDate(instant))}
          onClose={() => setEditedEnd(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
