import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { strings } from '../../i18n';

/** Replaces the screens after a render error. The stores live above it and keep running. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { title, message, action } = strings.common.recovery;
  return (
    <Screen>
      <EmptyState
        icon="bandage"
        title={title}
        message={message}
        action={{ label: action, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
