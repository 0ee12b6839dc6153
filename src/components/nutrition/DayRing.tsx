import { calculateRatio } from '../../domain/nutrition';
import { ProgressRing } from './ProgressRing';
import type { RingFrameProps } from './Ring';

interface DayRingProps extends RingFrameProps {
  kcal: number;
  targetKcal: number | undefined;
}

/** A small ring for one day. Without a target, any logged energy fills it. */
export function DayRing({ kcal, targetKcal, ...props }: DayRingProps) {
  return <ProgressRing {...props} progress={calculateRatio(kcal, targetKcal ?? kcal)} />;
}
