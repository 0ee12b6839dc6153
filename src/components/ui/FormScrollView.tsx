import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../../theme/tokens';

interface FormScrollViewProps {
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view that keeps the focused input visible when the keyboard shrinks it. */
export function FormScrollView({ style, contentStyle, children }: FormScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target']>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedInput(event: LayoutChangeEvent) {
    const viewportHeight = event.nativeEvent.layout.height;
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        // An input taller than the viewport aligns at its top.
        const offset = Math.min(top, top + height + spacing.md - viewportHeight);
        if (offset > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: offset, animated: false });
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      style={style}
      contentContainerStyle={styles.grow}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealFocusedInput}
    >
      <View
        ref={contentRef}
        style={[styles.grow, contentStyle]}
        onFocus={(event) => (focusedInputRef.current = event.target)}
        onBlur={() => (focusedInputRef.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
