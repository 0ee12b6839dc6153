import type { ReactNode } from 'react';

import { useSession } from '../../store/sessionHooks';
import { useJournalState } from '../../store/useJournalState';
import { FirstDownloadScreen } from './FirstDownloadScreen';
import { StorageNotices } from './StorageNotices';
import { UnreadableStorageScreen } from './UnreadableStorageScreen';

/** Shows `children` only when the journal behind them is complete, never empty by error. */
export function SyncGate({ children }: { children: ReactNode }) {
  const { status } = useSession();
  const hasCompletedFirstDownload = useJournalState(
    (state) => state.progress.hasCompletedFirstDownload,
  );

  if (status === 'unreadable') return <UnreadableStorageScreen />;
  if (status === 'signedIn' && !hasCompletedFirstDownload) return <FirstDownloadScreen />;
  return (
    <>
      {children}
      <StorageNotices />
    </>
  );
}
