import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { strings } from '../../i18n';
import { spacing } from '../../theme/tokens';

const BENEFITS = [
  { ...strings.paywall.benefits.estimates, icon: 'sparkles', color: 'primary' },
  { ...strings.paywall.benefits.photos, icon: 'camera', color: 'carbs' },
  { ...strings.paywall.benefits.voice, icon: 'mic', color: 'protein' },
] as const;

export function BenefitList() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ title, description, icon, color }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile icon={icon} color={color} size={42} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
