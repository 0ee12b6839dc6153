import { View, type ViewProps } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { Glow } from './Glow';

interface CardProps extends ViewProps {
  /** `raised` is the summary card; `list` has no vertical padding, for rows. */
  variant?: 'plain' | 'raised' | 'list';
}

export function Card({ variant = 'plain', style, children, ...props }: CardProps) {
  const styles = useCardStyles();
  return (
    <View style={[styles.plain, styles[variant], style]} {...props}>
      {variant === 'raised' && <Glow />}
      {children}
    </View>
  );
}

/** Exported for controls that look like a card. */
export const useCardStyles = createStyles(({ colors, shadows }) => ({
  plain: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  raised: {
    padding: 18,
    borderRadius: radii.sheet,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  list: { paddingVertical: 0 },
}));
