import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../../theme/tokens';
import { NumberText, Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the trailing edge. */
  detail?: string;
  /** A control at the trailing edge, usually a compact TextButton. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <NumberText variant="caption" color="textMuted">
          {detail}
        </NumberText>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
