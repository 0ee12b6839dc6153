import { requestConfirmation } from '../../components/ui/confirmation';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { showErrorToast } from '../../components/ui/toast';
import { getUnsavedMeal, hasDraftInput } from '../../domain/mealDraft';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useDraft } from '../../store/draft';
import { useSessionActions, useSyncStatus } from '../../store/sessionHooks';

const { settings } = strings;

/** `unsyncedCount` is undefined while part of the journal has not been read. */
function describeSignOut(unsyncedCount: number | undefined) {
  const { signOut } = settings;
  if (unsyncedCount === 0) {
    return {
      title: signOut.title,
      message: signOut.message,
      confirmLabel: signOut.action,
    };
  }
  return {
    title: unsyncedCount ? signOut.unsyncedTitle(unsyncedCount) : signOut.uncheckedTitle,
    message: signOut.unsyncedMessage,
    confirmLabel: signOut.unsyncedConfirm,
    isDestructive: true,
  };
}

export function AccountSection() {
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { signOut } = useSessionActions();
  const { pendingRecordCount, rejectedRecords, isLoaded } = useSyncStatus();
  const draft = useDraft();

  async function confirmAndSignOut() {
    const unsyncedCount = isLoaded
      ? pendingRecordCount + rejectedRecords.length
      : undefined;
    const confirmation = describeSignOut(unsyncedCount);
    if (draft && (hasDraftInput(draft) || getUnsavedMeal(draft))) {
      confirmation.message += ` ${settings.signOut.draftMessage}`;
    }
    if (await requestConfirmation(confirmation)) await signOut();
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
