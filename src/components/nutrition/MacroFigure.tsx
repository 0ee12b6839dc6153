import { StyleSheet, View } from 'react-native';

import type { Macro } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { NumberText, Text } from '../ui/Text';
import { MacroDot } from './MacroDot';

/** A macro's grams above its name. An absent value shows as a dash. */
export function MacroFigure({
  macro,
  grams,
}: {
  macro: Macro;
  grams: number | undefined;
}) {
  const { formatGrams } = useFormatters();
  return (
    <View accessible>
      <NumberText variant="heading">
        {grams === undefined ? '–' : formatGrams(grams)}
      </NumberText>
      <View style={styles.name}>
        <MacroDot macro={macro} />
        <Text variant="small" color="textMuted">
          {strings.common.macros[macro]}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
