import { StyleSheet, View } from 'react-native';

import { MACROS, type Macros } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { Text } from '../ui/Text';
import { MacroDot } from './MacroDot';

/** "P 23 g  C 27 g  F 21 g", each after its colored dot. */
export function MacroLine({ macros }: { macros: Macros }) {
  const { formatGrams } = useFormatters();
  return (
    <View style={styles.line}>
      {MACROS.map((macro) => (
        <View key={macro} style={styles.macro}>
          <MacroDot macro={macro} />
          <Text variant="small" color="textMuted">
            {`${strings.common.macroInitials[macro]} ${formatGrams(macros[macro])}`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 9 },
  macro: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
