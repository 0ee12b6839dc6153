import { calculateMacroShares, MACROS, type Macros } from '../../domain/nutrition';
import { useTheme } from '../../theme/theme';
import { MACRO_COLORS } from './appearance';
import { Ring, type RingFrameProps } from './Ring';

/** Divides the ring by each macro's share of the energy. */
export function MacroSplitRing({
  macros,
  ...props
}: RingFrameProps & { macros: Macros }) {
  const { colors } = useTheme();
  const shares = calculateMacroShares(macros);
  // The gap leaves room for the round caps of two adjacent arcs.
  const gap = (1.3 * props.strokeWidth) / (Math.PI * (props.size - props.strokeWidth));
  const arcs = MACROS.map((macro, index) => ({
    key: macro,
    stroke: colors[MACRO_COLORS[macro]],
    start: MACROS.slice(0, index).reduce(
      (sum, previous) => sum + shares[previous],
      gap / 2,
    ),
    length: Math.max(0, shares[macro] - gap),
  }));
  return <Ring {...props} arcs={arcs} />;
}
