import { createContext } from 'react';
import { View, type ViewProps } from 'react-native';

export const MAX_FONT_SCALE = 2;
const MAX_FIXED_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * A view that does not scroll, such as a header or a footer. Its text grows less than other
 * text, so that large text and a keyboard together leave room for the content.
 */
export function FixedArea(props: ViewProps) {
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}
