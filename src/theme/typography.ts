import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import type { TextStyle } from 'react-native';

/** Loaded behind the splash screen. Left to load itself, the icon font appears late. */
export const fontAssets = {
  Ionicons,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
};

// Android ignores fontWeight for fonts loaded at run time, so each weight is a family.
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} satisfies Record<string, keyof typeof fontAssets>;

function createTextStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const typography = {
  display: createTextStyle(fonts.extraBold, 36, 40, -1),
  figure: createTextStyle(fonts.extraBold, 32, 38, -1),
  title: createTextStyle(fonts.extraBold, 28, 34, -0.6),
  heading: createTextStyle(fonts.bold, 17, 22, -0.2),
  button: createTextStyle(fonts.bold, 16, 22),
  field: createTextStyle(fonts.semiBold, 16, 22),
  mealText: createTextStyle(fonts.regular, 19, 27),
  body: createTextStyle(fonts.regular, 15, 21),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 21, -0.1),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  small: createTextStyle(fonts.regular, 12, 16),
  tab: createTextStyle(fonts.semiBold, 11, 14),
  label: { ...createTextStyle(fonts.bold, 12, 16, 0.6), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
