import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { TextButton } from '../../components/ui/TextButton';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useSession, useSessionActions, useSyncStatus } from '../../store/sessionHooks';
import { DownloadProgress } from './DownloadProgress';

export function FirstDownloadScreen() {
  const { status } = useSession();
  const { phase, syncNow } = useSyncStatus();
  const { signOut } = useSessionActions();
  const text = strings.sync.firstDownload;
  const handleSignOut = () => signOut().catch(showErrorToast);
  const signOutButton = <TextButton label={text.signOut} onPress={handleSignOut} />;

  if (status === 'expired') {
    return (
      <Screen>
        <EmptyState
          icon="key-outline"
          title={text.expiredTitle}
          message={text.expiredMessage}
          action={{ label: strings.common.continue, onPress: handleSignOut }}
        />
      </Screen>
    );
  }
  if (phase === 'offline') {
    return (
      <Screen footer={signOutButton}>
        <EmptyState
          icon="cloud-offline-outline"
          iconColor="warning"
          title={text.offlineTitle}
          message={text.offlineMessage}
        />
      </Screen>
    );
  }
  if (phase === 'error') {
    return (
      <Screen footer={signOutButton}>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="warning"
          title={text.errorTitle}
          message={text.errorMessage}
          action={{ label: strings.common.tryAgain, onPress: syncNow }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <DownloadProgress />
    </Screen>
  );
}
