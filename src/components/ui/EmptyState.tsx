import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ icon, iconColor, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} color={iconColor} size={72} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  texts: { gap: spacing.sm, maxWidth: 290 },
  action: { minHeight: 48, paddingHorizontal: spacing.xxl, marginTop: spacing.xs },
});
