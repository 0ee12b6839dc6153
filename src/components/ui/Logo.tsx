import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={26} fill={colors.logo} />
        <Path
          d="M50 21a29 29 0 1 0 29 29"
          fill="none"
          stroke={colors.onLogo}
          strokeWidth={9}
          strokeLinecap="round"
        />
        <Path d="M46 54l3-12 21-21a6.4 6.4 0 0 1 9 9L58 51z" fill={colors.onLogo} />
      </Svg>
    </View>
  );
}
