import { requestConfirmation } from '../../components/ui/confirmation';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useSessionActions, useSyncStatus } from '../../store/sessionHooks';

const { settings } = strings;

/** `unsyncedCount` is undefined while part of the journal has not been read. */
function requestSignOutConfirmation(unsyncedCount: number | undefined): Promise<boolean> {
  const { signOut } = settings;
  if (unsyncedCount === 0) {
    const { title, message, action } = signOut;
    return requestConfirmation({ title, message, confirmLabel: action });
  }
  return requestConfirmation({
    title: unsyncedCount ? signOut.unsyncedTitle(unsyncedCount) : signOut.uncheckedTitle,
    message: signOut.unsyncedMessage,
    confirmLabel: signOut.unsyncedConfirm,
    isDestructive: true,
  });
}

export function AccountSection() {
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { signOut } = useSessionActions();
  const { pendingRecordCount, rejectedRecords, isLoaded } = useSyncStatus();

  async function confirmAndSignOut() {
    const unsyncedCount = isLoaded
      ? pendingRecordCount + rejectedRecords.length
      : undefined;
    if (await requestSignOutConfirmation(unsyncedCount)) await signOut();
  }

  return (
    <MenuGroup title={settings.sections.account}>
      <MenuRow
        label={settings.about.row}
        value={config.appVersion}
        icon="information-circle"
        iconColor="carbs"
        onPress={() => navigation.navigate('About')}
      />
      <MenuRow
        label={settings.signOut.action}
        icon="log-out"
        iconColor="textMuted"
        trailing={null}
        onPress={() => confirmAndSignOut().catch(showErrorToast)}
      />
      <MenuRow
        label={settings.deleteAccount.title}
        icon="trash"
        isDestructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </MenuGroup>
  );
}
