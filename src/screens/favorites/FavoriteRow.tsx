import { useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { KcalText } from '../../components/nutrition/KcalText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { sumNutrients } from '../../domain/nutrition';
import type { Favorite } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { formatItemNames } from '../../i18n/mealTitle';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';

interface FavoriteRowProps {
  favorite: Favorite;
  onLog: () => void;
  onDelete: () => void;
  /** Opens Rename and Delete, which is also the alternative to the swipe. */
  onOpenOptions: () => void;
}

export function FavoriteRow({
  favorite,
  onLog,
  onDelete,
  onOpenOptions,
}: FavoriteRowProps) {
  const styles = useStyles();
  const { formatKcal } = useFormatters();
  const [isSwiped, setIsSwiped] = useState(false);
  const { kcal } = sumNutrients(favorite.items);

  const renderDeleteAction = () => (
    <Touchable
      label={strings.common.delete}
      aria-hidden={!isSwiped}
      disabled={!isSwiped}
      onPress={onDelete}
      style={styles.deleteAction}
    >
      <Icon name="trash" color="onDanger" />
      <Text variant="tab" color="onDanger" maxFontSizeMultiplier={1.3}>
        {strings.common.delete}
      </Text>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Card variant="list" style={styles.card}>
        <Touchable
          label={strings.favorites.log(favorite.name, formatKcal(kcal))}
          // Releasing a swipe, or tapping to close one, must not log the meal.
          onPress={isSwiped ? undefined : onLog}
          style={styles.summary}
        >
          <IconTile icon="star" color="fat" />
          <View style={styles.texts}>
            <View style={styles.titleLine}>
              <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {favorite.name}
              </Text>
              <KcalText kcal={kcal} />
            </View>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {formatItemNames(favorite.items)}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          label={strings.favorites.options(favorite.name)}
          color="textMuted"
          variant="plain"
          onPress={onOpenOptions}
        />
      </Card>
    </ReanimatedSwipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { marginBottom: spacing.md, overflow: 'visible' },
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.block,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
  deleteAction: {
    width: 84,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
