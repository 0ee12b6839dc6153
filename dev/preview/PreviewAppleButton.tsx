import { Ionicons } from '@react-native-vector-icons/ionicons';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppleButtonProps } from '../../src/services/appleSignIn';

/** Imitates the system button, which exists only on iOS. */
export function PreviewAppleButton({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const [backgroundColor, color] =
    colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      aria-label="Continue with Apple"
      style={[styles.button, { height, borderRadius: cornerRadius, backgroundColor }]}
      onPress={onPress}
    >
      <Ionicons name="logo-apple" size={20} color={color} />
      <Text style={[styles.label, { color }]}>Continue with Apple</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { fontSize: 18, fontWeight: '500' },
});
