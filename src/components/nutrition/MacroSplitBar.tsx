import { StyleSheet, View } from 'react-native';

import { calculateMacroShares, MACROS, type Macros } from '../../domain/nutrition';
import { useTheme } from '../../theme/theme';
import { MACRO_COLORS } from './appearance';

/** Divides a bar by each macro's share of the energy. */
export function MacroSplitBar({
  macros,
  height = 8,
}: {
  macros: Macros;
  height?: number;
}) {
  const { colors } = useTheme();
  const shares = calculateMacroShares(macros);
  const presentMacros = MACROS.filter((macro) => shares[macro] > 0);
  return (
    <View aria-hidden style={[styles.bar, { height }]}>
      {presentMacros.length === 0 && (
        <View style={[styles.segment, { flex: 1, backgroundColor: colors.control }]} />
      )}
      {presentMacros.map((macro) => (
        <View
          key={macro}
          style={[
            styles.segment,
            { flex: shares[macro] * 100, backgroundColor: colors[MACRO_COLORS[macro]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 4, borderRadius: 4 },
});
