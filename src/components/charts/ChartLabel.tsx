import { NumberText, type TextProps } from '../ui/Text';

// A label has a fixed position, so it cannot grow as far as other text.
const MAX_LABEL_FONT_SCALE = 1.3;

export function ChartLabel(props: TextProps) {
  return (
    <NumberText
      variant="small"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      {...props}
    />
  );
}
