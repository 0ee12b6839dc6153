import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { BlurEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to react-hook-form. `onChangeText` runs after the form's update. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange: setValue, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  // Stable handlers let a keystroke render only the fields whose value it changes.
  const handleChangeText = useLatestCallback((text: string) => {
    setValue(text);
    onChangeText?.(text);
  });
  const handleBlur = useLatestCallback((event: BlurEvent) => {
    markTouched();
    onBlur?.(event);
  });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      {...props}
    />
  );
}
