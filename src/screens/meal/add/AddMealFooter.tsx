import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { strings } from '../../../i18n';
import { useAccount, useIsOnline } from '../../../store/sessionHooks';
import { useIsPro } from '../../paywall/useProGate';
import { useIsCompactLayout } from './useIsCompactLayout';

interface AddMealFooterProps {
  isEstimating: boolean;
  disabled: boolean;
  onEstimate: () => void;
  onLogManually: () => void;
  onCancel: () => void;
}

/** In the compact layout, the two buttons share one row. */
export function AddMealFooter({
  isEstimating,
  disabled,
  onEstimate,
  onLogManually,
  onCancel,
}: AddMealFooterProps) {
  const { freeEstimateUsed } = useAccount();
  const isPro = useIsPro();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const text = strings.meal.add;
  const buttonStyle = isCompact && styles.compactButton;
  return (
    <>
      {!isPro && !isEstimating && !isKeyboardVisible && (
        <Text variant="caption" color="textMuted" isCentered>
          {freeEstimateUsed ? text.proNeeded : text.freeEstimate}
        </Text>
      )}
      <View style={[styles.buttons, isCompact && styles.compactButtons]}>
        <Button
          icon="sparkles"
          label={isEstimating ? strings.meal.estimate.inProgress : text.estimate}
          isLoading={isEstimating}
          disabled={disabled || !isOnline}
          onPress={onEstimate}
          style={buttonStyle}
        />
        <Button
          variant="secondary"
          label={isEstimating ? strings.common.cancel : text.logManually}
          disabled={disabled}
          onPress={isEstimating ? onCancel : onLogManually}
          style={buttonStyle}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  compactButtons: { flexDirection: 'row-reverse', flexWrap: 'wrap' },
  compactButton: { flexGrow: 1, minHeight: 48 },
});
