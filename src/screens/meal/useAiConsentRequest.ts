import { requestConfirmation } from '../../components/ui/confirmation';
import { showErrorToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useAiConsent, useJournalActions } from '../../store/journalHooks';

/**
 * Returns a function that resolves to whether meal data may go to the AI service. It asks
 * until the user has allowed it, and never afterwards.
 */
export function useAiConsentRequest(): () => Promise<boolean> {
  const isAllowed = useAiConsent();
  const { saveAiConsent } = useJournalActions();
  const { config } = useServices();

  return async function ensureConsent() {
    if (isAllowed) return true;
    const { title, message, allow, decline } = strings.meal.consent;
    const isConfirmed = await requestConfirmation({
      title,
      message: message(config.aiProviderName),
      confirmLabel: allow,
      cancelLabel: decline,
    });
    if (isConfirmed) await saveAiConsent(true).catch(showErrorToast);
    return isConfirmed;
  };
}
