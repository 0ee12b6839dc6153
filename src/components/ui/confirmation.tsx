import { useEffect } from 'react';
import { create } from 'zustand';

import { strings } from '../../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmationStore = create<{ request?: ConfirmationRequest }>(() => ({}));

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: undefined });
}

/** Shows a confirmation sheet, and resolves to false when it is cancelled or dismissed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  settleRequest(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...confirmation, resolve } }),
  );
}

export function ConfirmationSheet() {
  const { request } = useConfirmationStore();
  useEffect(() => () => settleRequest(false), []);
  if (!request) return null;
  return (
    <Sheet isOpen title={request.title} onClose={() => settleRequest(false)}>
      <Text color="textMuted" style={{ marginBottom: 4 }}>
        {request.message}
      </Text>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => settleRequest(true)}
      />
      <Button
        label={request.cancelLabel ?? strings.common.cancel}
        variant="secondary"
        onPress={() => settleRequest(false)}
      />
    </Sheet>
  );
}
