import { useContext, type Ref } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { createStyles } from '../../theme/createStyles';
import type { ColorName } from '../../theme/colors';
import { typography, type TextVariant } from '../../theme/typography';
import { MaxFontScaleContext } from './FixedArea';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<NativeText>;
}

const MAX_LARGE_FONT_SCALE = 1.3;
const LARGE_FONT_SIZE = 28;

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isLarge = typography[variant].fontSize >= LARGE_FONT_SIZE;
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : maxFontScale}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
}

/** Text whose digits have equal widths, so that figures align and do not shift. */
export function NumberText({ style, ...props }: TextProps) {
  return <Text style={[styles.tabular, style]} {...props} />;
}

const styles = StyleSheet.create({
  ...typography,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
