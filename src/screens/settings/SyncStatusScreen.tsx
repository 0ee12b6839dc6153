import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import type { IconName } from '../../components/ui/Icon';
import { MenuGroup } from '../../components/ui/MenuGroup';
import { MenuRow } from '../../components/ui/MenuRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { createMealTime } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFormatters } from '../../hooks/useFormatters';
import { strings } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import type { ColorName } from '../../theme/colors';
import { RejectedRecordRow } from './RejectedRecordRow';
import { useSyncSummary, type SyncCondition } from './useSyncSummary';

const { sync } = strings.settings;

const CONDITION_ICONS: Record<SyncCondition, { icon: IconName; iconColor: ColorName }> = {
  expired: { icon: 'lock-closed', iconColor: 'warning' },
  rejected: { icon: 'alert-circle', iconColor: 'warning' },
  offline: { icon: 'cloud-offline', iconColor: 'textMuted' },
  pending: { icon: 'cloud-upload', iconColor: 'carbs' },
  error: { icon: 'cloud-offline', iconColor: 'warning' },
  syncing: { icon: 'sync', iconColor: 'carbs' },
  synced: { icon: 'cloud-done', iconColor: 'primary' },
};

/** The rest appear as these are fixed. */
const MAX_REJECTED_ROW_COUNT = 50;

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const { formatMealTime, formatNumber, formatRelativeDate } = useFormatters();
  const currentDate = useCurrentDate();
  const status = useSyncSummary();
  const { condition, phase, rejectedRecords } = status;
  // For pending changes, an `offline` or `error` phase is the more specific explanation.
  const isBlocked = condition === 'pending' && (phase === 'offline' || phase === 'error');

  function formatLastSync(): string {
    if (!status.lastSyncedAt) return sync.never;
    const time = createMealTime(new Date(status.lastSyncedAt));
    return `${formatRelativeDate(time.localDate, currentDate)}, ${formatMealTime(time)}`;
  }

  return (
    <Screen
      header={<ScreenHeader title={sync.title} />}
      footer={
        condition === 'expired' ? (
          <Button
            label={strings.auth.signIn}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            label={sync.syncNow}
            icon="sync"
            disabled={phase === 'offline'}
            isLoading={phase === 'syncing'}
            onPress={status.syncNow}
          />
        )
      }
    >
      <Card variant="raised" style={{ paddingVertical: 0 }}>
        <EmptyState
          {...CONDITION_ICONS[isBlocked ? phase : condition]}
          title={status.summary}
          message={sync.explanations[isBlocked ? phase : condition]}
        />
      </Card>
      {rejectedRecords.length > 0 && (
        <MenuGroup title={sync.rejectedTitle}>
          {rejectedRecords.slice(0, MAX_REJECTED_ROW_COUNT).map((rejected) => (
            <RejectedRecordRow key={`${rejected.type}:${rejected.id}`} {...rejected} />
          ))}
        </MenuGroup>
      )}
      <MenuGroup>
        <MenuRow label={sync.lastSynced} value={formatLastSync()} />
        <MenuRow label={sync.waiting} value={formatNumber(status.pendingRecordCount)} />
      </MenuGroup>
    </Screen>
  );
}
