import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** Shows the arrow of a chip that opens a picker. */
  hasMenu?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  isSelected,
  icon,
  iconColor = 'text',
  hasMenu,
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const handlePress = useSelectionHandler(() => onPress());
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      disabled={disabled}
      hitSlop={(sizes.touchTarget - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} color={iconColor} size={17} />}
      <Text
        variant="bodyStrong"
        color={isSelected ? 'primary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" color="textMuted" size={14} />}
    </Touchable>
  );
}

const CHIP_HEIGHT = 38;

const useStyles = createStyles(({ colors }) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.block,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  label: { flexShrink: 1, fontSize: 14 },
}));
