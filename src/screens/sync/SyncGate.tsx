import type { ReactNode } from 'react';

import { selectUnsyncedEntries } from '../../store/journal/selectors';
import { useSession } from '../../store/sessionHooks';
import { useJournalState } from '../../store/useJournalState';
import { FirstDownloadScreen } from './FirstDownloadScreen';
import { StorageNotices } from './StorageNotices';
import { UnreadableStorageScreen } from './UnreadableStorageScreen';

/** Shows `children` only when the journal behind them is complete, never empty by error. */
export function SyncGate({ children }: { children: ReactNode }) {
  const { status, account } = useSession();
  // Local edits prove an earlier download whose stored progress was lost.
  const needsFirstDownload = useJournalState(
    (state) =>
      !state.progress.hasCompletedFirstDownload &&
      selectUnsyncedEntries(state).length === 0,
  );

  if (status === 'unreadable') return <UnreadableStorageScreen />;
  if (account && needsFirstDownload) return <FirstDownloadScreen />;
  return (
    <>
      {children}
      <StorageNotices />
    </>
  );
}
