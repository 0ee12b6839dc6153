import { Pressable, StyleSheet, Text, View } from 'react-native';

interface ChoiceRowProps {
  label: string;
  choices: readonly string[];
  selectedChoice?: string;
  onChoose: (choice: string) => void;
}

export function ChoiceRow({ label, choices, selectedChoice, onChoose }: ChoiceRowProps) {
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      {choices.map((choice) => (
        <Pressable
          key={choice}
          role="button"
          aria-label={`${label}: ${choice}`}
          style={[styles.choice, choice === selectedChoice && styles.selectedChoice]}
          onPress={() => onChoose(choice)}
        >
          <Text style={styles.choiceText}>{choice}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, color: '#FFFFFF', fontSize: 14, fontWeight: '600' },
  choice: {
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: 8,
    backgroundColor: '#2A2F38',
  },
  selectedChoice: { backgroundColor: '#2B5FD9' },
  choiceText: { color: '#FFFFFF', fontSize: 13 },
});
