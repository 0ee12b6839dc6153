import type { Entitlement } from '../../api/apiTypes';
import { useClockValue } from '../../hooks/useClockValue';
import { createScreenResult } from '../../navigation/createScreenResult';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount, useSession } from '../../store/sessionHooks';

export const paywallResult = createScreenResult<'proSecured'>();

/** A cached entitlement may have expired since it was fetched. */
export function isEntitlementCurrent({ pro, expiresAt }: Entitlement): boolean {
  return pro && (expiresAt === undefined || Date.parse(expiresAt) > Date.now());
}

export function useIsPro(): boolean {
  const { entitlement } = useAccount();
  return useClockValue(() => isEntitlementCurrent(entitlement));
}

/** Both functions resolve to true when the user has Pro and the action can go ahead. */
export function useProGate() {
  const navigation = useAppNavigation();
  const entitlement = useSession().account?.entitlement;

  /** For a 402 response, which overrules the cached entitlement. */
  async function showPaywall(): Promise<boolean> {
    navigation.navigate('Paywall');
    return (await paywallResult.waitForReturn(navigation)) === 'proSecured';
  }

  async function ensurePro(): Promise<boolean> {
    return (
      (entitlement !== undefined && isEntitlementCurrent(entitlement)) || showPaywall()
    );
  }

  return { ensurePro, showPaywall };
}
