import { View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { TextButton } from '../../components/ui/TextButton';
import { strings } from '../../i18n';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes, spacing } from '../../theme/tokens';

interface OnboardingHeaderProps {
  /** Counts from 1. */
  stepNumber: number;
  stepCount: number;
  onBack?: () => void;
  onSkip?: () => void;
}

export function OnboardingHeader({
  stepNumber,
  stepCount,
  onBack,
  onSkip,
}: OnboardingHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon="chevron-back" label={strings.common.back} onPress={onBack} />
      )}
      <View
        accessible
        role="progressbar"
        aria-label={strings.onboarding.progress(stepNumber, stepCount)}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < stepNumber && styles.activeSegment]}
          />
        ))}
      </View>
      <View style={styles.skip}>
        {onSkip && <TextButton label={strings.onboarding.skip} onPress={onSkip} />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  activeSegment: { backgroundColor: colors.primary },
  skip: { minWidth: sizes.touchTarget },
}));
