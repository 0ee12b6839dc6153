import { format, isValid, parse } from 'date-fns';
import { useState } from 'react';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker';
import { useTheme } from '../../src/theme/theme';
import { radii, sizes, spacing } from '../../src/theme/tokens';
import { fonts } from '../../src/theme/typography';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An HTML input that, like the system pickers, reports only values within its range. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate, label, onChange } = props;
  const { colors, colorScheme } = useTheme();
  // Holds an incomplete or out-of-range value while it is being typed.
  const [typedText, setTypedText] = useState<string>();
  const formatLimit = (limit?: Date) =>
    mode === 'date' && limit ? format(limit, INPUT_FORMATS.date) : undefined;

  function handleChange(input: HTMLInputElement) {
    const parsed = parse(input.value, INPUT_FORMATS[mode], value);
    if (!input.validity.valid || !isValid(parsed)) return setTypedText(input.value);
    if (mode === 'date') parsed.setHours(value.getHours(), value.getMinutes());
    setTypedText(undefined);
    onChange(parsed);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={typedText ?? format(value, INPUT_FORMATS[mode])}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={(event) => handleChange(event.target)}
      // FormScrollView calls measureLayout on a focused descendant, which an HTML input lacks.
      onFocus={(event) => event.stopPropagation()}
      onBlur={() => setTypedText(undefined)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.field,
        padding: `0 ${spacing.block}px`,
        border: `1px solid ${typedText === undefined ? colors.border : colors.danger}`,
        borderRadius: radii.field,
        background: colors.card,
        color: colors.text,
        colorScheme,
        font: `16px ${fonts.semiBold}`,
      }}
    />
  );
}
