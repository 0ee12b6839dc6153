import { View } from 'react-native';

import { MacroSplitRing } from '../../components/nutrition/MacroSplitRing';
import { ProgressRing } from '../../components/nutrition/ProgressRing';
import { NumberText, Text } from '../../components/ui/Text';
import { calculateRatio, type Nutrients } from '../../domain/nutrition';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { sizes } from '../../theme/tokens';

interface CalorieRingProps {
  totals: Nutrients;
  targetKcal: number | undefined;
  size: number;
}

function getFigure(eatenKcal: number, targetKcal: number | undefined) {
  if (targetKcal === undefined)
    return { kcal: eatenKcal, caption: strings.today.kcalEaten };
  // Rounding first makes the eaten and the remaining figure add up to the target.
  const remainingKcal = targetKcal - Math.round(eatenKcal);
  const caption = remainingKcal < 0 ? strings.today.kcalOver : strings.today.kcalLeft;
  return { kcal: Math.abs(remainingKcal), caption };
}

export function CalorieRing({ totals, targetKcal, size }: CalorieRingProps) {
  const { formatNumber } = useFormatters();
  const { kcal, caption } = getFigure(totals.kcal, targetKcal);
  const figure = formatNumber(kcal);
  const scale = size / sizes.ring;
  // Five characters fit at full size; a longer figure shrinks to stay inside the ring.
  const fontSize = 32 * scale * Math.min(1, 5 / figure.length);
  const frame = { size, strokeWidth: sizes.ringStroke * scale, isAnimated: true };
  const center = (
    <>
      <NumberText
        variant="figure"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {figure}
      </NumberText>
      <Text
        variant="small"
        color="textMuted"
        maxFontSizeMultiplier={scale < 1 ? 1.1 : 1.3}
      >
        {caption}
      </Text>
    </>
  );
  return (
    <View accessible role="img" aria-label={`${figure} ${caption}`}>
      {targetKcal === undefined ? (
        <MacroSplitRing {...frame} macros={totals}>
          {center}
        </MacroSplitRing>
      ) : (
        <ProgressRing {...frame} progress={calculateRatio(totals.kcal, targetKcal)}>
          {center}
        </ProgressRing>
      )}
    </View>
  );
}
