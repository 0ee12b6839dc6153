import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  variant?: 'filled' | 'tinted' | 'plain';
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  variant = 'filled',
  disabled,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.plain, styles[variant]]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plain: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  filled: { backgroundColor: colors.control },
  tinted: { backgroundColor: colors.primaryTint },
}));
