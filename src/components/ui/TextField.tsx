import { memo, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'style'> {
  error?: string;
  /** Marks the field but omits the message, for a row that shows it at full width. */
  isErrorTextHidden?: boolean;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export const TextField = memo(function TextField({
  label,
  error,
  isErrorTextHidden,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(DEFAULT_LABEL_HEIGHT);
  return (
    <View style={[styles.container, style]}>
      <View
        style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}
      >
        <Text
          variant="small"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          aria-hidden
          style={styles.label}
          onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height)}
        >
          {label}
        </Text>
        <Input
          label={label}
          // The input extends under the label, so the whole frame is its touch target.
          style={[styles.input, { paddingTop: spacing.sm + labelHeight }]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      {!!error && !isErrorTextHidden && <FieldError message={error} />}
    </View>
  );
});

const DEFAULT_LABEL_HEIGHT = 16;
/** Beyond this, the label of a half-width field loses its unit. */
const MAX_LABEL_FONT_SCALE = 1.5;

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.block,
    right: spacing.xs,
    pointerEvents: 'none',
  },
  input: {
    flex: 1,
    minHeight: sizes.field,
    paddingLeft: spacing.block,
    paddingRight: spacing.xs,
    paddingBottom: 6,
  },
}));
