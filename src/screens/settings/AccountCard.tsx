import { View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { WrappingRow } from '../../components/ui/WrappingRow';
import { strings } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAccount } from '../../store/sessionHooks';
import { createStyles } from '../../theme/createStyles';
import { radii, spacing } from '../../theme/tokens';
import { useIsPro } from '../paywall/useProGate';
import { useSyncSummary } from './useSyncSummary';

/** Who is signed in, their plan and the sync status. It opens the sync details. */
export function AccountCard() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { email = strings.settings.appleAccount } = useAccount();
  const { condition, summary } = useSyncSummary();
  const isPro = useIsPro();
  const planName = strings.settings.subscription[isPro ? 'pro' : 'free'];
  const needsAttention = condition === 'expired' || condition === 'rejected';
  const badge = (
    <View style={[styles.badge, isPro && styles.proBadge]}>
      <Text variant="captionStrong" color={isPro ? 'primary' : 'textMuted'}>
        {planName}
      </Text>
    </View>
  );

  return (
    <Touchable
      label={`${email}, ${summary}, ${planName}`}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Card variant="raised" style={styles.card}>
        <View style={styles.avatar}>
          <Icon name="person" color="primary" size={24} />
        </View>
        <WrappingRow trailing={badge}>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </Text>
          <Text variant="caption" color={needsAttention ? 'warning' : 'textMuted'}>
            {summary}
          </Text>
        </WrappingRow>
      </Card>
    </Touchable>
  );
}

const AVATAR_SIZE = 50;

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryTint,
  },
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  proBadge: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
