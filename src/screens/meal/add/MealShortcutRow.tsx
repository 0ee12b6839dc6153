import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { sumNutrients } from '../../../domain/nutrition';
import type { MealItem } from '../../../domain/records';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ColorName } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useIsCompactLayout } from './useIsCompactLayout';

interface MealShortcutRowProps {
  title: string;
  items: readonly MealItem[];
  /** Follows the kcal on the second line. */
  detail: string;
  icon: IconName;
  iconColor: ColorName;
  actionIcon: IconName;
  formatLabel: (title: string, kcal: string) => string;
  onPress: () => void;
}

/** A meal whose whole row is one button. */
export function MealShortcutRow({
  title,
  items,
  detail,
  icon,
  iconColor,
  actionIcon,
  formatLabel,
  onPress,
}: MealShortcutRowProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const kcal = useFormatters().formatKcal(sumNutrients(items).kcal);
  return (
    <Touchable
      label={formatLabel(title, kcal)}
      onPress={onPress}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {`${kcal} · ${detail}`}
        </Text>
      </View>
      <View style={[styles.action, { backgroundColor: colors.primaryTint }]}>
        <Icon name={actionIcon} color="primary" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  compactRow: { paddingVertical: spacing.xs },
  texts: { flex: 1 },
  action: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
