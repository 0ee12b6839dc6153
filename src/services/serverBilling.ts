import type { AxiosInstance } from 'axios';

import type { Billing, Entitlement } from './billing';

/** Reads the entitlement from the server and sells nothing. See docs/subscriptions.md. */
export function createServerBilling(client: AxiosInstance): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    const response = await client.get<{ entitlement: Entitlement }>('/account');
    return response.data.entitlement;
  }

  return {
    getPlans: async () => [],
    purchase: async () => 'refused',
    restore: getEntitlement,
    getEntitlement,
  };
}
