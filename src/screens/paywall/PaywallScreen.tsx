import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { TextButton } from '../../components/ui/TextButton';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import type { PlanId } from '../../services/billing';
import { BenefitList } from './BenefitList';
import { PaywallHeading } from './PaywallHeading';
import { PlanList } from './PlanList';
import { StoreDisclosure } from './StoreDisclosure';
import { usePaywall, type PaywallNotice } from './usePaywall';

const NOTICE_TONES = {
  cancelled: 'warning',
  nothingToRestore: 'warning',
  refused: 'danger',
  purchaseFailed: 'danger',
  restoreFailed: 'danger',
} as const satisfies Record<PaywallNotice, string>;

/** Below this height the plans come before the benefits, so that they need no scrolling. */
const SHORT_WINDOW_HEIGHT = 700;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const paywall = usePaywall();
  const { offer, notice, isPurchasing, isRestoring } = paywall;
  const [selectedPlanId, setSelectedPlanId] = useState<PlanId>('yearly');
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const text = strings.paywall;

  const plans = offer.status === 'ready' ? offer.plans : [];
  const selectedPlan = plans.find((plan) => plan.id === selectedPlanId) ?? plans[0];
  const isBusy = isPurchasing || isRestoring;

  function renderMainButton() {
    if (offer.status === 'subscribed') {
      return <Button label={strings.common.continue} onPress={paywall.continueWithPro} />;
    }
    if (offer.status === 'failed') {
      return <Button label={strings.common.tryAgain} onPress={paywall.reloadOffer} />;
    }
    if (!selectedPlan && offer.status !== 'loading') {
      return (
        <Button label={text.notNow} variant="secondary" onPress={navigation.goBack} />
      );
    }
    return (
      <Button
        label={isPurchasing ? text.subscribing : text.subscribe}
        isLoading={isPurchasing}
        disabled={!selectedPlan || isRestoring}
        onPress={() => selectedPlan && paywall.purchasePlan(selectedPlan)}
      />
    );
  }

  const restoreButton = offer.status !== 'subscribed' && (
    <TextButton
      label={isRestoring ? text.restoring : text.restore}
      disabled={isBusy || offer.status === 'offline'}
      onPress={paywall.restorePurchase}
    />
  );

  return (
    <Screen
      header={<ScreenHeader leading="close" action={restoreButton} />}
      footer={
        <>
          {notice && (
            <Banner tone={NOTICE_TONES[notice]} message={text.notices[notice]} />
          )}
          {renderMainButton()}
          <StoreDisclosure plan={selectedPlan} />
        </>
      }
    >
      <PaywallHeading
        isSubscribed={offer.status === 'subscribed'}
        hasLogo={!isShortWindow}
      />
      {!isShortWindow && <BenefitList />}
      <PlanList
        offer={offer}
        selectedPlan={selectedPlan}
        onSelect={(planId) => !isBusy && setSelectedPlanId(planId)}
      />
      {isShortWindow && <BenefitList />}
    </Screen>
  );
}
