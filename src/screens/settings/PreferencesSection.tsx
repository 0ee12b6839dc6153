import { useState } from 'react';

import { Banner } from '../../components/ui/Banner';
import { DateTimeSheet } from '../../components/ui/DateTimeSheet';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { OptionSheet, type Option } from '../../components/ui/OptionSheet';
import { showErrorToast } from '../../components/ui/toast';
import { Toggle } from '../../components/ui/Toggle';
import {
  parseClockTime,
  serializeClockTime,
  toClockTime,
  toInstant,
} from '../../domain/dates';
import { UNIT_SYSTEMS, type Appearance, type Preferences } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useJournalActions, usePreferences } from '../../store/journalHooks';
import { useReminderToggle } from './useReminderToggle';

const { units, appearance, reminder, sections } = strings.settings;

const UNIT_OPTIONS = UNIT_SYSTEMS.map((value) => ({
  value,
  label: units.labels[value],
  description: units.descriptions[value],
}));

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: appearance.labels.system, icon: 'phone-portrait' },
  { value: 'light', label: appearance.labels.light, icon: 'sunny', iconColor: 'fat' },
  { value: 'dark', label: appearance.labels.dark, icon: 'moon', iconColor: 'protein' },
];

// The picker needs a date. On this one no daylight-saving change skips an hour.
const TIME_PICKER_DATE = '2025-01-15';

export function PreferencesSection() {
  const { systemSettings } = useServices();
  const { formatTime } = useFormatters();
  const preferences = usePreferences();
  const { savePreferences } = useJournalActions();
  const reminderToggle = useReminderToggle();
  const [openSheet, setOpenSheet] = useState<'units' | 'appearance' | 'reminderTime'>();
  const reminderTime = parseClockTime(preferences.reminderTime);

  const closeSheet = () => setOpenSheet(undefined);
  const saveChanges = (changes: Partial<Preferences>) =>
    savePreferences(changes).catch(showErrorToast);

  return (
    <>
      <MenuGroup title={sections.preferences}>
        <MenuRow
          label={units.title}
          value={units.labels[preferences.units]}
          icon="speedometer"
          iconColor="carbs"
          onPress={() => setOpenSheet('units')}
        />
        <MenuRow
          label={appearance.title}
          value={appearance.labels[preferences.appearance]}
          icon="contrast"
          iconColor="protein"
          onPress={() => setOpenSheet('appearance')}
        />
        <MenuRow
          label={reminder.toggle}
          icon="notifications"
          iconColor="fat"
          trailing={
            <Toggle
              label={reminder.toggle}
              value={reminderToggle.isOn}
              onChange={reminderToggle.setIsOn}
            />
          }
        />
        {reminderToggle.isOn && (
          <MenuRow
            label={reminder.time}
            value={formatTime(reminderTime)}
            icon="time"
            iconColor="fat"
            onPress={() => setOpenSheet('reminderTime')}
          />
        )}
      </MenuGroup>
      {reminderToggle.isDenied && (
        <Banner
          icon="notifications-off"
          title={reminder.deniedTitle}
          message={reminder.deniedMessage}
          action={{
            label: strings.common.openSettings,
            onPress: () => systemSettings.openSettings().catch(showErrorToast),
          }}
        />
      )}
      <OptionSheet
        isOpen={openSheet === 'units'}
        title={units.title}
        options={UNIT_OPTIONS}
        value={preferences.units}
        onChange={(value) => saveChanges({ units: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isOpen={openSheet === 'appearance'}
        title={appearance.title}
        options={APPEARANCE_OPTIONS}
        value={preferences.appearance}
        onChange={(value) => saveChanges({ appearance: value })}
        onClose={closeSheet}
      />
      <DateTimeSheet
        isOpen={openSheet === 'reminderTime'}
        title={reminder.time}
        mode="time"
        value={toInstant(TIME_PICKER_DATE, reminderTime)}
        onConfirm={(instant) =>
          saveChanges({ reminderTime: serializeClockTime(toClockTime(instant)) })
        }
        onClose={closeSheet}
      />
    </>
  );
}
