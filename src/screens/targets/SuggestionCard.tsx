import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { TextButton } from '../../components/ui/TextButton';
import type { SuggestionField, TargetSuggestion } from '../../domain/targetSuggestion';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';

const text = strings.targets;

function listFieldNames(fields: SuggestionField[]): string {
  const names = fields.map((field) => text.missingFields[field]);
  const lastName = names.pop() ?? '';
  return names.length > 0
    ? strings.common.joinLast(names.join(', '), lastName)
    : lastName;
}

function getMessage(suggestion: TargetSuggestion): string {
  switch (suggestion.status) {
    case 'available':
      return text.suggestMessage;
    case 'pregnantOrBreastfeeding':
      return text.pregnancyReason;
    case 'incomplete':
      return text.incompleteReason(listFieldNames(suggestion.missingFields));
    case 'outOfRange':
      return text.outOfRangeReason;
  }
}

interface SuggestionCardProps {
  suggestion: TargetSuggestion;
  onSuggest: () => void;
}

/** Offers the suggestion, or says why there is none and links to the profile. */
export function SuggestionCard({ suggestion, onSuggest }: SuggestionCardProps) {
  const navigation = useAppNavigation();
  const isAvailable = suggestion.status === 'available';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile
          icon="calculator"
          color={isAvailable ? 'primary' : 'textMuted'}
          size={40}
        />
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {isAvailable ? text.suggestTitle : text.unavailableTitle}
          </Text>
          <Text variant="caption" color="textMuted">
            {getMessage(suggestion)}
          </Text>
        </View>
      </View>
      <Button
        label={text.suggest}
        variant="secondary"
        disabled={!isAvailable}
        onPress={onSuggest}
      />
      {!isAvailable && (
        <TextButton
          label={text.openProfile}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Profile')}
          style={styles.link}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  link: { marginVertical: -spacing.sm },
});
