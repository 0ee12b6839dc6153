import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useSessionActions, useSyncStatus } from '../../store/sessionHooks';
import { DownloadProgress } from './DownloadProgress';

export function FirstDownloadScreen() {
  const { phase, syncNow, pendingRecordCount } = useSyncStatus();
  const { signOut } = useSessionActions();
  const text = strings.sync.firstDownload;
  const isStalled = phase === 'offline' || phase === 'error';

  return (
    <Screen
      footer={
        // Pending records exist here only if the stored sync progress was lost.
        isStalled &&
        pendingRecordCount === 0 && (
          <TextButton
            label={text.signOut}
            onPress={() => signOut().catch(showErrorToast)}
          />
        )
      }
    >
      {!isStalled && <DownloadProgress />}
      {phase === 'offline' && (
        <EmptyState
          icon="cloud-offline-outline"
          iconColor="warning"
          title={text.offlineTitle}
          message={text.offlineMessage}
        />
      )}
      {phase === 'error' && (
        <EmptyState
          icon="alert-circle-outline"
          iconColor="warning"
          title={text.errorTitle}
          message={text.errorMessage}
          action={{ label: strings.common.tryAgain, onPress: syncNow }}
        />
      )}
    </Screen>
  );
}
