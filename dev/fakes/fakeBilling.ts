import type { AxiosInstance } from 'axios';

import type { Billing, Plan } from '../../src/services/billing';
import { createServerBilling } from '../../src/services/serverBilling';
import type { GetStandInSettings } from '../standInSettings';

const PLANS: Plan[] = [
  { id: 'monthly', price: 6.99, currencyCode: 'USD' },
  { id: 'yearly', price: 39.99, currencyCode: 'USD' },
];
const SLOW_RESPONSE_DELAY_MS = 10_000;

const delayResponse = () =>
  new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));

/** A store with two plans, which grants Pro through the dev server's billing route. */
export function createFakeBilling(
  client: AxiosInstance,
  getSettings: GetStandInSettings,
): Billing {
  const { getEntitlement } = createServerBilling(client);

  return {
    getEntitlement,
    async getPlans() {
      const { plans } = getSettings();
      if (plans === 'fail') throw new Error('The "plans" stand-in setting is "fail"');
      if (plans === 'slow') await delayResponse();
      return plans === 'none' ? [] : PLANS;
    },
    async purchase(plan) {
      const { purchase } = getSettings();
      if (purchase === 'refused' || purchase === 'cancelled') return purchase;
      if (purchase === 'slow') await delayResponse();
      await client.post('/dev/billing', { action: 'grant', plan: plan.id });
      return 'purchased';
    },
    async restore() {
      if (getSettings().restore === 'subscription') {
        await client.post('/dev/billing', { action: 'grant', plan: 'yearly' });
      }
      return getEntitlement();
    },
  };
}
