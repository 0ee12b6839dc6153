import { View } from 'react-native';

import type { Macro } from '../../domain/nutrition';
import { useTheme } from '../../theme/theme';
import { MACRO_COLORS } from './appearance';

export function MacroDot({ macro }: { macro: Macro }) {
  const backgroundColor = useTheme().colors[MACRO_COLORS[macro]];
  return <View style={{ width: 7, height: 7, borderRadius: 4, backgroundColor }} />;
}
