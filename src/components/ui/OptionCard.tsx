import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSelectionHandler } from '../../hooks/useSelectionHandler';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

export interface OptionCardProps {
  label: string;
  description?: string;
  /** Bold text at the trailing edge, such as a price. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a radio group. The radio mark leads when there is no icon. */
export function OptionCard({
  label,
  description,
  value,
  icon,
  iconColor,
  isSelected,
  onPress,
}: OptionCardProps) {
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const handlePress = useSelectionHandler(() => onPress());
  const isLargeText = useIsLargeText();
  const radioMark = (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      color={isSelected ? 'primary' : 'textMuted'}
      size={24}
    />
  );
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
      style={[cardStyles.plain, styles.card, isSelected && styles.selected]}
    >
      {!icon && radioMark}
      {icon && !isLargeText && <IconTile icon={icon} color={iconColor} size={44} />}
      <WrappingRow trailing={!!value && <Text variant="field">{value}</Text>}>
        <Text variant="field">{label}</Text>
        {!!description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </WrappingRow>
      {icon && radioMark}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.block,
  },
  selected: { borderColor: colors.primary },
}));
