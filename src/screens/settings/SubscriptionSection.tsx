import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { toLocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../../store/sessionHooks';
import { useIsPro } from '../paywall/useProGate';
import { LinkRow } from './LinkRow';

export function SubscriptionSection() {
  const { subscription, sections } = strings.settings;
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { formatDate } = useFormatters();
  const { entitlement, freeEstimateUsed } = useAccount();
  const { plan, expiresAt } = entitlement;
  const isPro = useIsPro();
  const endDate =
    expiresAt && formatDate(toLocalDate(new Date(expiresAt)), 'shortWithYear');
  const freeEstimateStatus = freeEstimateUsed
    ? subscription.freeEstimateUsed
    : subscription.freeEstimateLeft;

  return (
    <MenuGroup title={sections.subscription}>
      {isPro ? (
        <MenuRow
          label={subscription.proName}
          description={endDate && subscription.activeUntil(endDate)}
          value={plan && subscription.plans[plan]}
          icon="ribbon"
        />
      ) : (
        <MenuRow
          label={subscription.upgrade}
          description={endDate ? subscription.endedOn(endDate) : freeEstimateStatus}
          icon="ribbon"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {(isPro || plan) && (
        <LinkRow
          label={subscription.manage}
          icon="card"
          iconColor="fat"
          url={config.manageSubscriptionUrl}
        />
      )}
    </MenuGroup>
  );
}
