import { useId } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/theme';
import { Ring, type RingFrameProps } from './Ring';

interface ProgressRingProps extends RingFrameProps {
  /** 1 is the target. The excess is drawn as a second lap. */
  progress: number;
}

export function ProgressRing({ progress, ...props }: ProgressRingProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const getLapLength = (lapIndex: number) =>
    Math.min(1, Math.max(0, progress - lapIndex));
  return (
    <Ring
      {...props}
      definitions={
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset={0} stopColor={colors.ringStart} />
            <Stop offset={1} stopColor={colors.ringEnd} />
          </LinearGradient>
        </Defs>
      }
      arcs={[
        {
          key: 'target',
          stroke: `url(#${gradientId})`,
          start: 0,
          length: getLapLength(0),
        },
        { key: 'excess', stroke: colors.overTarget, start: 0, length: getLapLength(1) },
      ]}
    />
  );
}
