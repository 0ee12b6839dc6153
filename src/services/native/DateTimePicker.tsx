import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';

import { toClockTime, toLocalDate } from '../../domain/dates';
import { createFormatters } from '../../i18n/formatters';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import type { DateTimePickerProps } from '../dateTimePicker';
import { useServices } from '../ServicesContext';

function IosPicker({ label, onChange, ...pickerProps }: DateTimePickerProps) {
  const { colorScheme, colors } = useTheme();
  const styles = useStyles();
  return (
    <SystemPicker
      {...pickerProps}
      accessibilityLabel={label}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={colors.primary}
      style={styles.iosPicker}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

/** Android's pickers are dialogs, so the sheet shows a field that opens one. */
function AndroidPicker({ label, onChange, ...pickerProps }: DateTimePickerProps) {
  const { locale } = useServices();
  const styles = useStyles();
  const { formatDate, formatTime } = createFormatters(locale);
  const { mode, value } = pickerProps;
  const valueText =
    mode === 'date'
      ? formatDate(toLocalDate(value), 'mediumWithYear')
      : formatTime(toClockTime(value));

  const openDialog = () =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: locale.uses24HourClock,
      onValueChange: (_event, selectedValue) => onChange(selectedValue),
    });

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={valueText}
      style={({ pressed }) => [styles.field, pressed && styles.pressedField]}
      onPress={openDialog}
    >
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.value}>{valueText}</Text>
    </Pressable>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const useStyles = createStyles(({ colors }) => ({
  iosPicker: { alignSelf: 'center' },
  field: {
    minHeight: sizes.field,
    paddingHorizontal: spacing.block,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  pressedField: { backgroundColor: colors.control },
  label: { ...typography.small, color: colors.textMuted },
  value: { ...typography.field, color: colors.text },
}));
