import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../theme/theme';
import { fonts, typography, type TextVariant } from '../../theme/typography';
import { MAX_FONT_SCALE } from './FixedArea';

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A themed text input with no frame. */
export function Input({ label, variant = 'field', style, ...props }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // iOS takes the cursor color from this prop; Android would paint an opaque highlight.
      selectionColor={Platform.select({ ios: colors.primary })}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // iOS adds a Done bar to a number pad only when it has a return key type.
      returnKeyType={props.multiline ? 'default' : 'done'}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        // A placeholder in the value's weight would look like a value.
        props.value === '' && styles.empty,
        // iOS misplaces the text of a single-line input that has a line height.
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  empty: { fontFamily: fonts.regular },
});
