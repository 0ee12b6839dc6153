import { useMutation } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/ApiError';
import { deleteAccount } from '../../api/auth';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { requestConfirmation } from '../../components/ui/confirmation';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { showErrorToast, showToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { getErrorText } from '../../i18n/errors';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import {
  useApi,
  useIsOnline,
  useSession,
  useSessionActions,
} from '../../store/sessionHooks';
import { useStores } from '../../store/StoreProvider';

const text = strings.settings.deleteAccount;

function useAccountDeletion() {
  const api = useApi();
  const { session } = useStores();
  const { clearDeletedAccount } = useSessionActions();
  return useMutation({
    async mutationFn() {
      try {
        await deleteAccount(api);
      } catch (error) {
        // A sync can learn of the deletion and end the session before this response arrives.
        const isSignedOut = session.store.getState().status === 'signedOut';
        if (!isSignedOut || !hasErrorCode(error, 'cancelled', 'account_deleted'))
          throw error;
      }
      await clearDeletedAccount();
      showToast({ message: text.done });
    },
  });
}

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { config, systemSettings } = useServices();
  const isOnline = useIsOnline();
  const isExpired = useSession().status === 'expired';
  const deletion = useAccountDeletion();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: text.confirmTitle,
      message: text.confirmMessage,
      confirmLabel: text.confirm,
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  function renderNotice() {
    if (!isOnline) {
      const { offlineTitle, offlineMessage } = text;
      return (
        <Banner icon="cloud-offline" title={offlineTitle} message={offlineMessage} />
      );
    }
    if (isExpired) {
      const onPress = () => navigation.navigate('SignIn');
      return (
        <Banner
          message={text.expiredMessage}
          action={{ label: strings.auth.signIn, onPress }}
        />
      );
    }
    return (
      deletion.isError && <Banner tone="danger" message={getErrorText(deletion.error)} />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={text.title} />}
      footer={
        <>
          {renderNotice()}
          <Button
            label={text.action}
            variant="danger"
            disabled={!isOnline || isExpired}
            isLoading={deletion.isPending}
            onPress={confirmAndDelete}
          />
        </>
      }
    >
      <Text role="heading" variant="title">
        {text.heading}
      </Text>
      <Text color="textMuted">{text.message}</Text>
      <MenuGroup>
        <MenuRow label={text.removedData.meals} icon="restaurant" iconColor="danger" />
        <MenuRow label={text.removedData.body} icon="body" iconColor="danger" />
        <MenuRow label={text.removedData.account} icon="key" iconColor="danger" />
      </MenuGroup>
      <Banner
        icon="card"
        title={text.billingTitle}
        message={text.billingMessage}
        action={{
          label: strings.settings.subscription.manage,
          onPress: () =>
            systemSettings.openUrl(config.manageSubscriptionUrl).catch(showErrorToast),
        }}
      />
      <Button
        label={text.exportFirst}
        variant="secondary"
        icon="share-outline"
        onPress={() => navigation.navigate('Export')}
      />
    </Screen>
  );
}
