import { Fragment, memo } from 'react';
import { StyleSheet } from 'react-native';

import { MACROS, type Macro, type Macros } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { Text } from '../ui/Text';
import { MACRO_COLORS } from './appearance';

const NO_BREAK_SPACE = '\u00a0';

const Bullet = memo(function Bullet({ macro }: { macro: Macro }) {
  return (
    <Text variant="small" color={MACRO_COLORS[macro]} style={styles.bullet}>
      ●
    </Text>
  );
});

/**
 * "P 23 g  C 27 g  F 21 g", each after its colored bullet. It is one native text view, which
 * keeps list rows cheap.
 */
export function MacroLine({ macros }: { macros: Macros }) {
  const { formatGrams } = useFormatters();
  return (
    <Text variant="small" color="textMuted" style={styles.line}>
      {MACROS.map((macro, index) => (
        <Fragment key={macro}>
          {index > 0 && '  '}
          <Bullet macro={macro} />
          {` ${strings.common.macroInitials[macro]} ${formatGrams(macros[macro])}`.replaceAll(
            ' ',
            NO_BREAK_SPACE,
          )}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1 }, bullet: { fontSize: 10 } });
