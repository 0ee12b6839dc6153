import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { strings } from '../../i18n';
import { useStores } from '../../store/StoreProvider';

export function UnreadableStorageScreen() {
  const { session } = useStores();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="warning"
        {...strings.sync.unreadableStorage}
        action={{ label: strings.common.tryAgain, onPress: () => void session.restore() }}
      />
    </Screen>
  );
}
