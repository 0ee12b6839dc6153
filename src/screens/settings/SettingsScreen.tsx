import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { strings } from '../../i18n';
import { SessionExpiredBanner } from '../sync/SessionExpiredBanner';
import { AccountCard } from './AccountCard';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { PersonalSection } from './PersonalSection';
import { PreferencesSection } from './PreferencesSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  return (
    <Screen header={<TabHeader title={strings.settings.title} />}>
      <AccountCard />
      <SessionExpiredBanner />
      <PersonalSection />
      <PreferencesSection />
      <DataSection />
      <SubscriptionSection />
      <AccountSection />
    </Screen>
  );
}
