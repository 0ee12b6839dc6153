import { memo } from 'react';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
