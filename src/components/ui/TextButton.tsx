import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Takes the height of one caption line in the layout; the touch target stays 44. */
  isCompact?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  icon,
  trailingIcon,
  isCompact,
  disabled,
  style,
}: TextButtonProps) {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, isCompact && styles.compact, style]}
    >
      {icon && <Icon name={icon} color={color} size={isCompact ? 16 : 20} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  compact: { marginVertical: -13, gap: spacing.xs },
});
