import { Banner } from '../../components/ui/Banner';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../store/sessionHooks';

/** Renders nothing unless the session has expired. */
export function SessionExpiredBanner() {
  const navigation = useAppNavigation();
  const { status } = useSession();
  const { message, action } = strings.today.sessionExpired;
  if (status !== 'expired') return null;
  return (
    <Banner
      icon="lock-closed"
      message={message}
      action={{ label: action, onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
