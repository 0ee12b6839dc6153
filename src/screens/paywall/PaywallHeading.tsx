import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/ui/Logo';
import { Text } from '../../components/ui/Text';
import { toLocalDate } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import { useAccount } from '../../store/sessionHooks';
import { spacing } from '../../theme/tokens';

interface PaywallHeadingProps {
  isSubscribed: boolean;
  hasLogo: boolean;
}

/** The title, and where the account stands: subscribed, expired, or on the free estimate. */
export function PaywallHeading({ isSubscribed, hasLogo }: PaywallHeadingProps) {
  const { entitlement, freeEstimateUsed } = useAccount();
  const { formatDate } = useFormatters();
  const text = strings.paywall;

  function describeAccount(): string {
    if (isSubscribed) return text.active;
    // The cache says Pro, but the server has not confirmed it yet.
    if (entitlement.pro) return text.manualIsFree;
    const [statusLine, detailLine] = freeEstimateUsed
      ? [text.freeEstimateUsed, text.manualIsFree]
      : [text.voiceNeedsPro, text.freeEstimateLeft];
    if (!entitlement.expiresAt) return `${statusLine}\n${detailLine}`;
    const date = formatDate(
      toLocalDate(new Date(entitlement.expiresAt)),
      'shortWithYear',
    );
    return `${text.expired(date)}\n${detailLine}`;
  }

  return (
    <View style={styles.heading}>
      {hasLogo && <Logo size={60} />}
      <Text role="heading" variant="title" isCentered style={hasLogo && styles.title}>
        {text.title}
      </Text>
      <Text color="textMuted" isCentered>
        {describeAccount()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
});
