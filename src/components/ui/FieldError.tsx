import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle" color="danger" size={17} />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
