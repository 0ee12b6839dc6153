import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useScreenReaderFocus } from '../../hooks/useScreenReaderFocus';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { durationsMs, radii, spacing } from '../../theme/tokens';
import { FixedArea } from './FixedArea';
import { FormScrollView } from './FormScrollView';
import { useIsSheetCovered } from './sheetStack';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  isTitleCentered?: boolean;
  /** A control beside the title. */
  action?: ReactNode;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

const DISMISS_DISTANCE = 80;

/** While `isVisible` is false, the content stays mounted and keeps its state. */
export function SheetPanel({
  title,
  subtitle,
  isTitleCentered,
  action,
  onClose,
  children,
  isVisible,
}: SheetPanelProps & { isVisible: boolean }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCovered = useIsSheetCovered(isVisible);
  const isActive = isVisible && !isCovered;
  const titleRef = useScreenReaderFocus(isActive);
  useAndroidBack(onClose, isVisible);

  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragDistance.get() }],
  }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragDistance.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      dragDistance.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <>
      {isVisible && (
        <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.backdrop} />
      )}
      <Animated.View
        entering={SlideInDown.duration(durationsMs.medium)}
        exiting={SlideOutDown.duration(durationsMs.medium)}
        aria-hidden={!isActive}
        style={[styles.layer, !isVisible && styles.hidden]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.fill}
        >
          <Pressable
            role="button"
            aria-label={strings.common.close}
            onPress={() => onClose()}
            style={[styles.fill, { minHeight: insets.top + spacing.md }]}
          />
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header} collapsable={false}>
                <View style={styles.handle} />
                <FixedArea style={styles.titleRow}>
                  <View style={styles.fill}>
                    <Text
                      ref={titleRef}
                      role="heading"
                      variant="heading"
                      isCentered={isTitleCentered}
                    >
                      {title}
                    </Text>
                    {!!subtitle && (
                      <Text
                        variant="caption"
                        color="textMuted"
                        isCentered={isTitleCentered}
                      >
                        {subtitle}
                      </Text>
                    )}
                  </View>
                  {action}
                </FixedArea>
              </View>
            </GestureDetector>
            <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  layer: { position: 'absolute', inset: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { paddingHorizontal: spacing.screen, paddingVertical: 10, gap: spacing.md },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
