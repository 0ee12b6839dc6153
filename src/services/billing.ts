export type PlanId = 'monthly' | 'yearly';

export interface Plan {
  id: PlanId;
  /** The amount billed per period, in major units of `currencyCode`. */
  price: number;
  /** An ISO 4217 code. */
  currencyCode: string;
}

export interface Entitlement {
  pro: boolean;
  plan?: PlanId;
  expiresAt?: string;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

/**
 * The store side of the subscription. The server decides who has Pro, so `purchase` and
 * `restore` resolve only after the server has recorded the outcome.
 */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
