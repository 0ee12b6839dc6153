import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  isDestructive?: boolean;
  onPress?: () => void;
  /** Replaces the arrow, for instance with a Toggle. */
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  description,
  value,
  icon,
  iconColor,
  isDestructive,
  onPress,
  trailing,
}: MenuRowProps) {
  const isLargeText = useIsLargeText();
  const arrow = onPress && !isDestructive && (
    <Icon name="chevron-forward" color="textMuted" size={16} />
  );
  const content = (
    <>
      {icon && !isLargeText && (
        <IconTile icon={icon} color={isDestructive ? 'danger' : iconColor} size={36} />
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'}>
            {label}
          </Text>
          {!!description && (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          )}
        </View>
        {!!value && (
          <Text color="textMuted" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing === undefined ? arrow : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  texts: { flexShrink: 1 },
  value: { flexShrink: 1, fontSize: 14 },
});
