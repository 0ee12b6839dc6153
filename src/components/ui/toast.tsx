import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorText } from '../../i18n/errors';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { FixedArea } from './FixedArea';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface ToastContent {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;
// Clears the tab bar with its raised button, and a screen's main button.
const BOTTOM_OFFSET = 88;

export function showToast(content: ToastContent): void {
  const needsAttention = content.action !== undefined || content.tone === 'error';
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorText(error), tone: 'error' });
}

function ToastMessage({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <FixedArea role="status" style={styles.toast}>
      <Icon
        name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
        color={tone === 'success' ? 'primary' : 'danger'}
        size={22}
      />
      <Text variant="bodyStrong" numberOfLines={6} style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </FixedArea>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) =>
    state.isVisible ? state.height : 0,
  );
  const styles = useStyles();
  return (
    // The library avoids the keyboard on iOS only; an edge-to-edge Android window does not resize.
    <View style={[styles.host, { bottom: Math.max(0, keyboardHeight - insets.bottom) }]}>
      <Toast
        config={toastConfig}
        type="message"
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, colorScheme, shadows }) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colorScheme === 'dark' ? colors.control : colors.card,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
