import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { showToast } from '../../components/ui/toast';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { Plan } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { useApi, useIsOnline, useSessionActions } from '../../store/sessionHooks';
import { paywallResult } from './useProGate';

export type PaywallNotice = keyof typeof strings.paywall.notices;

export type Offer =
  | { status: 'loading' | 'offline' | 'subscribed' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; plans: Plan[] };

export function usePaywall() {
  const { createBilling, haptics } = useServices();
  const api = useApi();
  const billing = useMemo(() => createBilling(api), [createBilling, api]);
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { refreshAccount } = useSessionActions();
  const [notice, setNotice] = useState<PaywallNotice>();

  const offerQuery = useQuery({
    queryKey: ['paywallOffer'],
    async queryFn() {
      const [plans, entitlement] = await Promise.all([
        billing.getPlans(),
        billing.getEntitlement(),
        refreshAccount(),
      ]);
      return { plans, entitlement };
    },
    enabled: isOnline,
    gcTime: 0,
    refetchOnWindowFocus: false,
  });

  function getOffer(): Offer {
    if (!isOnline) return { status: 'offline' };
    if (offerQuery.isFetching || offerQuery.isPending) return { status: 'loading' };
    if (offerQuery.isError) return { status: 'failed', error: offerQuery.error };
    const { plans, entitlement } = offerQuery.data;
    return entitlement.pro ? { status: 'subscribed' } : { status: 'ready', plans };
  }

  function continueWithPro() {
    // The user may have closed the Paywall while the store was working.
    if (!navigation.isFocused()) return;
    paywallResult.set('proSecured');
    navigation.goBack();
  }

  async function confirmPro(message: string) {
    // The server already has the subscription, so a stale cache must not fail the purchase.
    await refreshAccount().catch(() => undefined);
    haptics.notifySuccess();
    showToast({ message });
    continueWithPro();
  }

  const purchase = useMutation({
    async mutationFn(plan: Plan) {
      setNotice(undefined);
      const result = await billing.purchase(plan);
      if (result === 'purchased') await confirmPro(strings.paywall.purchased);
      else setNotice(result);
    },
    onError: () => setNotice('purchaseFailed'),
  });

  const restore = useMutation({
    async mutationFn() {
      setNotice(undefined);
      const entitlement = await billing.restore();
      if (entitlement.pro) await confirmPro(strings.paywall.restored);
      else setNotice('nothingToRestore');
    },
    onError: () => setNotice('restoreFailed'),
  });

  return {
    offer: getOffer(),
    notice,
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    reloadOffer: () => void offerQuery.refetch(),
    purchasePlan: (plan: Plan) => purchase.mutate(plan),
    restorePurchase: () => restore.mutate(),
    continueWithPro,
  };
}
