import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const TONES = {
  warning: { color: 'warning', background: 'warningTint', icon: 'information-circle' },
  danger: { color: 'danger', background: 'dangerTint', icon: 'alert-circle' },
  info: { color: 'primary', background: 'primaryTint', icon: 'information-circle' },
} as const;

interface BannerProps {
  /** Bold words that begin the sentence. */
  title?: string;
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ title, message, tone = 'warning', icon, action }: BannerProps) {
  const { colors } = useTheme();
  const { color, background, icon: toneIcon } = TONES[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.body}>
        <Text variant="caption" color={color} style={styles.message}>
          {!!title && (
            <Text variant="captionStrong" color={color}>
              {title}{' '}
            </Text>
          )}
          {message}
        </Text>
        {action && <TextButton isCompact color={color} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.block,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 6,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
