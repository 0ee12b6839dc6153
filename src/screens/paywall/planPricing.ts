import type { Plan } from '../../services/billing';

export function formatPrice({ price, currencyCode }: Plan, languageTag: string): string {
  return new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
  }).format(price);
}

/** Rounds down, so that the saving is never overstated. Undefined when there is none. */
export function calculateYearlySavingPercent(plans: Plan[]): number | undefined {
  const monthly = plans.find((plan) => plan.id === 'monthly');
  const yearly = plans.find((plan) => plan.id === 'yearly');
  if (!monthly || !yearly) return undefined;
  const percent = Math.floor(100 - (100 * yearly.price) / (12 * monthly.price));
  return percent > 0 ? percent : undefined;
}
