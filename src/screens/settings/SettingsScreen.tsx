import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useSession } from '../../store/sessionHooks';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PersonalSection } from './PersonalSection';
import { PreferencesSection } from './PreferencesSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const navigation = useAppNavigation();
  const { status } = useSession();
  const { message, action } = strings.today.sessionExpired;
  return (
    <Screen header={<TabHeader title={strings.settings.title} />}>
      <AccountCard />
      {status === 'expired' && (
        <Banner
          icon="lock-closed"
          message={message}
          action={{ label: action, onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <PersonalSection />
      <PreferencesSection />
      <DataSection />
      <SubscriptionSection />
      <AccountSection />
    </Screen>
  );
}
