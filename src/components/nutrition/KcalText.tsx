import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { NumberText, Text } from '../ui/Text';

/** A bold figure followed by a muted "kcal". */
export function KcalText({ kcal }: { kcal: number }) {
  const { formatNumber } = useFormatters();
  return (
    <NumberText variant="bodyStrong">
      {formatNumber(kcal)}
      <Text variant="caption" color="textMuted">{` ${strings.common.kcal}`}</Text>
    </NumberText>
  );
}
