import { NumberText, Text } from '../ui/Text';

/** The headline figure of a chart card, followed by its muted unit. */
export function FigureText({ value, unit }: { value: string; unit: string }) {
  return (
    <NumberText variant="title">
      {value}
      <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
    </NumberText>
  );
}
