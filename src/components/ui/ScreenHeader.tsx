import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { strings } from '../../i18n';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for screens that slide up from the bottom. */
  leading?: 'back' | 'close';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  /** Replaces the title, for instance with a progress indicator. */
  children?: ReactNode;
  action?: ReactNode;
}

/** The header of a stacked screen. */
export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  children,
  action,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        label={strings.common[leading]}
        onPress={onLeadingPress ?? navigation.goBack}
      />
      <View style={styles.center}>
        {!!title && (
          <Text role="heading" variant="heading" isCentered numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** Beyond this, "Yesterday" breaks in the middle beside two buttons on a narrow phone. */
const MAX_TITLE_FONT_SCALE = 1.15;

/** The large header of a tab. */
export function TabHeader({ title, overline, action }: TabHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.center}>
        {!!overline && (
          <Text variant="caption" color="textMuted">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: 6,
  },
  center: { flex: 1 },
  action: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
