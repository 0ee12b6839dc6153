import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { showErrorToast } from '../../components/ui/toast';
import { Toggle } from '../../components/ui/Toggle';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAiConsent, useJournalActions } from '../../store/journalHooks';
import { useAiConsentRequest } from '../meal/useAiConsentRequest';

export function DataSection() {
  const { settings } = strings;
  const navigation = useAppNavigation();
  const { config } = useServices();
  const hasAiConsent = useAiConsent() ?? false;
  const ensureConsent = useAiConsentRequest();
  const { saveAiConsent } = useJournalActions();

  // Consent is given only through the sheet that discloses the recipient.
  const setAiConsent = (isAllowed: boolean) =>
    (isAllowed ? ensureConsent() : saveAiConsent(false)).catch(showErrorToast);

  return (
    <MenuGroup title={settings.sections.data}>
      <MenuRow
        label={settings.export}
        value={settings.exportFormats}
        icon="share"
        onPress={() => navigation.navigate('Export')}
      />
      <MenuRow
        label={settings.sync.title}
        icon="cloud"
        iconColor="carbs"
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <MenuRow
        label={settings.aiConsent.toggle}
        description={
          hasAiConsent
            ? settings.aiConsent.allowed(config.aiProviderName)
            : settings.aiConsent.withdrawn
        }
        icon="sparkles"
        iconColor="protein"
        trailing={
          <Toggle
            label={settings.aiConsent.toggle}
            value={hasAiConsent}
            onChange={setAiConsent}
          />
        }
      />
    </MenuGroup>
  );
}
