import { strings } from '../../i18n';
import { useSession, useSyncStatus } from '../../store/sessionHooks';

export type SyncCondition = keyof typeof strings.settings.sync.summaries;

type SyncStatus = ReturnType<typeof useSyncStatus>;

function getSyncCondition(status: SyncStatus): SyncCondition {
  if (status.rejectedRecords.length > 0) return 'rejected';
  if (status.pendingRecordCount > 0) return 'pending';
  if (status.phase !== 'idle') return status.phase;
  return status.isLoaded ? 'synced' : 'syncing';
}

/** The sync status, with the one condition that matters most and a line that states it. */
export function useSyncSummary() {
  const status = useSyncStatus();
  const isExpired = useSession().status === 'expired';
  const condition = isExpired ? 'expired' : getSyncCondition(status);
  const recordCount =
    condition === 'rejected' ? status.rejectedRecords.length : status.pendingRecordCount;
  const summary = strings.settings.sync.summaries[condition](recordCount);
  return { ...status, condition, summary };
}
