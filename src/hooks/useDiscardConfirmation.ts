import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { requestConfirmation } from '../components/ui/confirmation';
import { strings } from '../i18n';

export function requestDiscardConfirmation(): Promise<boolean> {
  const { title, message, confirm, cancel } = strings.common.discard;
  return requestConfirmation({
    title,
    message,
    confirmLabel: confirm,
    cancelLabel: cancel,
    isDestructive: true,
  });
}

/**
 * Asks before any back action leaves a screen that has unsaved changes. Call the returned
 * `skipConfirmation` before navigating away after a save or a deletion.
 */
export function useDiscardConfirmation(hasChanges: boolean) {
  const navigation = useNavigation();
  const isSkippedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSkippedRef.current || (await requestDiscardConfirmation())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    skipConfirmation: () => {
      isSkippedRef.current = true;
    },
  };
}
