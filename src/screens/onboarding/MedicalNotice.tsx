import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';

const { estimates, review, doctor } = strings.onboarding.notice;

const POINTS = [
  { icon: 'analytics', color: 'carbs', ...estimates },
  { icon: 'create', color: 'primary', ...review },
  { icon: 'medkit', color: 'protein', ...doctor },
] as const;

export function MedicalNotice() {
  return (
    <Card style={styles.card}>
      {POINTS.map(({ icon, color, label, description }) => (
        <View key={icon} accessible style={styles.point}>
          <IconTile icon={icon} color={color} size={44} />
          <View style={styles.texts}>
            <Text variant="field">{label}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  point: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
