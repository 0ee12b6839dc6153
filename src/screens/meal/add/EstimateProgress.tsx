import { StyleSheet, View } from 'react-native';

import { MealPhoto } from '../../../components/nutrition/MealPhoto';
import { Card } from '../../../components/ui/Card';
import { MenuGroup } from '../../../components/ui/MenuGroup';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import type { MealDraft } from '../../../domain/mealDraft';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { strings } from '../../../i18n';
import { radii, spacing } from '../../../theme/tokens';

const NAME_WIDTHS = ['55%', '70%', '40%'] as const;

/** The user's input above skeleton rows in the shape of Review's items. */
export function EstimateProgress({ draft }: { draft: MealDraft }) {
  const { progressMessage } = strings.meal.estimate;
  useAnnouncement(progressMessage);
  return (
    <>
      <Card variant="raised" style={styles.input}>
        {!!draft.photoPath && (
          <MealPhoto photoPath={draft.photoPath} style={styles.photo} />
        )}
        {draft.text.trim() !== '' && (
          <Text variant="mealText" numberOfLines={6}>
            {draft.text.trim()}
          </Text>
        )}
      </Card>
      <View role="progressbar" aria-label={progressMessage}>
        <MenuGroup title={progressMessage}>
          {NAME_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <View style={styles.lines}>
                <Skeleton width={width} />
                <Skeleton width="35%" height={10} />
                <Skeleton width="60%" height={10} />
              </View>
              <Skeleton width={56} />
            </View>
          ))}
        </MenuGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  input: { gap: spacing.md },
  photo: { width: '100%', height: 140, borderRadius: radii.field },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
