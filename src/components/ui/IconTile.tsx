import { memo } from 'react';
import { View } from 'react-native';

import { createTint, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { sizes } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  color = 'primary',
  size = sizes.iconTile,
}: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: createTint(colors[color]),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
});
