import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createTransparent } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { FixedArea } from './FixedArea';
import { FormScrollView } from './FormScrollView';
import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  background?: ReactNode;
  /** Pass false when the children are a list that scrolls and pads itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The bottom padding that lets the last row of a tab clear the raised Add button. */
export const TAB_CONTENT_INSET = 32;

export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  return (
    <ScreenBackground>
      {background}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <FixedArea style={{ paddingTop: insets.top }}>{header}</FixedArea>
        {isScrollable ? (
          <FormScrollView
            style={styles.fill}
            contentStyle={[styles.content, isInTab && styles.tabContent]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && (
          <FixedArea style={styles.footer}>
            <LinearGradient
              colors={[createTransparent(colors.background), colors.background]}
              style={styles.scrollEdge}
            />
            {footer}
          </FixedArea>
        )}
        <View style={{ height: bottomInset }} />
      </KeyboardAvoidingView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: spacing.block,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  tabContent: { paddingBottom: TAB_CONTENT_INSET },
  // Content fades out above the footer instead of ending at a hard edge.
  scrollEdge: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
