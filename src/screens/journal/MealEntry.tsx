import { View } from 'react-native';

import { MealRow } from '../../components/nutrition/MealRow';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';
import type { MealEntryRow } from './journalRows';

interface MealEntryProps {
  row: MealEntryRow;
  favoriteName: string | undefined;
  onPress: (mealId: string) => void;
}

/** One slice of a day's card. Each meal is a list cell of its own, so that cells recycle. */
export function MealEntry({ row: { meal, isFirst, isLast }, ...props }: MealEntryProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>
        <MealRow meal={meal} {...props} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slice: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
