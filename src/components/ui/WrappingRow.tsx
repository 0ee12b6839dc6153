import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';

interface WrappingRowProps {
  /** Sits beside the children, or below them when large text leaves no room. */
  trailing: ReactNode;
  children: ReactNode;
}

/** The width of a long word at the default text size. */
const MIN_CONTENT_WIDTH = 84;

/** Fills the free width of its parent row. */
export function WrappingRow({ trailing, children }: WrappingRowProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  content: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
