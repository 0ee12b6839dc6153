import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sumNutrients } from '../../domain/nutrition';
import type { Meal, Stored } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { formatMealTitle } from '../../i18n/mealTitle';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Skeleton } from '../ui/Skeleton';
import { NumberText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MEAL_TYPE_ICONS } from './appearance';
import { MacroLine } from './MacroLine';
import { MealPhoto } from './MealPhoto';

interface MealRowProps {
  meal: Stored<Meal>;
  favoriteName?: string;
  onPress: (mealId: string) => void;
}

const LARGE_FONT_SCALE = 1.3;

const SYNC_MARKS = {
  pending: {
    icon: 'cloud-upload-outline',
    color: 'textMuted',
    label: strings.common.pendingSync,
  },
  rejected: {
    icon: 'alert-circle',
    color: 'warning',
    label: strings.common.rejectedSync,
  },
  synced: undefined,
} as const;

export const MealRow = memo(function MealRow({
  meal,
  favoriteName,
  onPress,
}: MealRowProps) {
  const { formatNumber, formatKcal, formatMealTime } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const title = formatMealTitle(meal.items, favoriteName);
  const totals = sumNutrients(meal.items);
  const time = formatMealTime(meal);
  const syncMark = SYNC_MARKS[meal.syncState];
  const tile = <IconTile {...MEAL_TYPE_ICONS[meal.mealType]} />;
  return (
    <Touchable
      label={[title, formatKcal(totals.kcal), time, syncMark?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(meal.id)}
      style={styles.row}
    >
      {meal.photoPath ? (
        <MealPhoto photoPath={meal.photoPath} fallback={tile} style={styles.photo} />
      ) : (
        tile
      )}
      <View style={styles.body}>
        <View style={styles.summary}>
          <Text
            variant="bodyStrong"
            numberOfLines={fontScale > LARGE_FONT_SCALE ? 3 : 1}
            style={styles.title}
          >
            {title}
          </Text>
          {syncMark && <Icon name={syncMark.icon} color={syncMark.color} size={15} />}
          <NumberText variant="bodyStrong" style={styles.kcal}>
            {formatNumber(totals.kcal)}
          </NumberText>
        </View>
        <View style={styles.details}>
          <MacroLine macros={totals} />
          <Text variant="small" color="textMuted">
            {time}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

export function MealRowSkeleton() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.row}
    >
      <Skeleton width={sizes.iconTile} height={sizes.iconTile} radius={radii.field} />
      <View style={[styles.body, styles.skeletonBody]}>
        <Skeleton width="70%" />
        <Skeleton width="50%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  photo: { width: sizes.iconTile, height: sizes.iconTile, borderRadius: radii.field },
  body: { flex: 1, gap: spacing.xs },
  skeletonBody: { gap: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  kcal: { alignSelf: 'flex-start', marginLeft: 'auto' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
