import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { hasErrorCode } from '../../../api/ApiError';
import { requestEstimate } from '../../../api/estimate';
import { showErrorToast, showToast } from '../../../components/ui/toast';
import {
  completeEstimate,
  createEstimateRequest,
  startEstimate,
  type MealDraft,
} from '../../../domain/mealDraft';
import { strings } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { useDraftActions } from '../../../store/draft';
import { useAccount, useApi, useSessionActions } from '../../../store/sessionHooks';
import { useProGate } from '../../paywall/useProGate';
import { useAiConsentRequest } from '../useAiConsentRequest';

/** Runs the draft through the Pro gate, the AI consent and the estimator. */
export function useEstimate(onEstimated: () => void) {
  const api = useApi();
  const { photoFiles } = useServices();
  const { freeEstimateUsed } = useAccount();
  const { refreshAccount } = useSessionActions();
  const { updateDraft } = useDraftActions(showErrorToast);
  const { ensurePro, showPaywall } = useProGate();
  const ensureConsent = useAiConsentRequest();
  const [isEstimating, setIsEstimating] = useState(false);
  const [error, setError] = useState<unknown>();
  const controllerRef = useRef<AbortController>(null);

  const cancelEstimate = () => controllerRef.current?.abort();
  useEffect(() => cancelEstimate, []);

  async function sendRequest(draft: MealDraft): Promise<void> {
    const request = createEstimateRequest(draft);
    controllerRef.current = new AbortController();
    const options = { api, photoFiles, signal: controllerRef.current.signal };
    Keyboard.dismiss();
    setIsEstimating(true);
    updateDraft((current) => startEstimate(current, request));
    try {
      const result = await requestEstimate(request, draft.unansweredRequests, options);
      updateDraft((current) =>
        completeEstimate(current, result.request, result.items, new Date()),
      );
      if (result.request !== request)
        showToast({ message: strings.meal.estimate.recovered });
      // A stale account is harmless: the server refuses the next estimate itself.
      if (!freeEstimateUsed) refreshAccount().catch(() => undefined);
      onEstimated();
    } finally {
      setIsEstimating(false);
    }
  }

  async function runEstimate(draft: MealDraft): Promise<void> {
    try {
      await sendRequest(draft);
    } catch (failure) {
      if (hasErrorCode(failure, 'cancelled')) {
        updateDraft(() => ({ status: 'draft' }));
      } else if (hasErrorCode(failure, 'subscription_required')) {
        updateDraft(() => ({ status: 'draft', unansweredRequests: [] }));
        if (await showPaywall()) await runEstimate({ ...draft, unansweredRequests: [] });
      } else {
        setError(failure);
        updateDraft(() => ({ status: 'failed' }));
      }
    }
  }

  async function estimateDraft(draft: MealDraft): Promise<void> {
    // An unanswered request may be what spent the free estimate, so it goes first.
    const needsPro = freeEstimateUsed && draft.unansweredRequests.length === 0;
    if (needsPro && !(await ensurePro())) return;
    if (await ensureConsent()) await runEstimate(draft);
  }

  return { estimateDraft, cancelEstimate, isEstimating, error };
}
