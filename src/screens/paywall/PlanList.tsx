import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { OptionCard } from '../../components/ui/OptionCard';
import { Skeleton } from '../../components/ui/Skeleton';
import { strings } from '../../i18n';
import { getErrorText } from '../../i18n/errors';
import type { Plan, PlanId } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { radii, spacing } from '../../theme/tokens';
import { calculateYearlySavingPercent, formatPrice } from './planPricing';
import type { Offer } from './usePaywall';

const PLAN_ORDER: PlanId[] = ['yearly', 'monthly'];
const CARD_HEIGHT = 70;

interface PlanListProps {
  offer: Offer;
  selectedPlan: Plan | undefined;
  onSelect: (planId: PlanId) => void;
}

/** The plans, or the reason why there are none to show. */
export function PlanList({ offer, selectedPlan, onSelect }: PlanListProps) {
  const { languageTag } = useServices().locale;
  const text = strings.paywall;

  switch (offer.status) {
    case 'subscribed':
      return null;
    case 'offline':
      return (
        <Banner
          icon="cloud-offline"
          title={text.offlineTitle}
          message={text.offlineMessage}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={text.plansFailed}
          message={getErrorText(offer.error)}
        />
      );
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={text.loadingPlans}
          style={styles.list}
        >
          <Skeleton height={CARD_HEIGHT} radius={radii.card} />
          <Skeleton height={CARD_HEIGHT} radius={radii.card} />
        </View>
      );
  }
  if (offer.plans.length === 0) return <Banner message={text.noPlans} />;

  const savingPercent = calculateYearlySavingPercent(offer.plans);
  const plans = PLAN_ORDER.flatMap((id) => offer.plans.filter((plan) => plan.id === id));
  return (
    <View role="radiogroup" aria-label={text.plansLabel} style={styles.list}>
      {plans.map((plan) => (
        <OptionCard
          key={plan.id}
          label={text.plans[plan.id].name}
          description={
            plan.id === 'yearly' && savingPercent
              ? text.saving(savingPercent)
              : text.cancelAnyTime
          }
          value={text.plans[plan.id].price(formatPrice(plan, languageTag))}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.block } });
