import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/services';
import type { Journal } from '../store/journal/Journal';
import { markPending } from '../store/journal/journalRecord';
import { selectUnsyncedEntries } from '../store/journal/selectors';
import type { Session, SessionState } from '../store/Session';
import { removeUnusedPhotos } from './photoSync';
import { runSync } from './runSync';
import type { DownloadProgress } from './syncContext';
import { createSyncScheduler, type SyncPhase } from './syncScheduler';
import { startSyncTriggers } from './syncTriggers';

/** Leaves the first screen time to render before older months are read. */
const BACKGROUND_LOAD_DELAY_MS = 1000;

export interface SyncStatus {
  phase: SyncPhase;
  download?: DownloadProgress;
}

export interface SyncController {
  statusStore: StoreApi<SyncStatus>;
  /** Syncs without waiting for the backoff, and sends rejected records again. */
  syncNow: () => void;
  /** Syncs whichever account is signed in, until the returned function is called. */
  start: () => () => void;
}

function retryRejectedRecords(journal: Journal): Promise<void> {
  return journal.update((state) => ({
    entries: selectUnsyncedEntries(state)
      .filter(({ record }) => record.syncState === 'rejected')
      .map(({ type, record }) => ({ type, record: markPending(record) })),
  }));
}

export function createSyncController(
  services: Services,
  session: Session,
): SyncController {
  const { network, photoFiles } = services;
  const statusStore = createStore<SyncStatus>(() => ({ phase: 'idle' }));
  let requestRun: (() => void) | undefined;
  let hasCheckedPhotos = false;

  /** Files from before this launch cannot belong to an open editor or an Undo. */
  async function loadJournalAndRemoveOrphanedPhotos(
    journal: Journal,
    delay: Promise<void>,
  ) {
    const photoPaths = hasCheckedPhotos ? [] : await photoFiles.list();
    hasCheckedPhotos = true;
    await delay;
    await journal.loadPartitions();
    await removeUnusedPhotos({ journal, photoFiles }, photoPaths);
  }

  function startSessionSync({ status, accountData }: SessionState, signal: AbortSignal) {
    requestRun = undefined;
    statusStore.setState({ phase: 'idle' }, true);
    if (!accountData) return;
    const { journal } = accountData;

    const delay = new Promise<void>((resolve) => {
      const hasOlderMonths = journal.store.getState().unloadedKeys.length > 0;
      const timer = setTimeout(resolve, hasOlderMonths ? BACKGROUND_LOAD_DELAY_MS : 0);
      signal.addEventListener('abort', () => clearTimeout(timer));
    });
    // A failed read is reported through `unreadableKeys`, and each sync run retries it.
    loadJournalAndRemoveOrphanedPhotos(journal, delay).catch(() => undefined);
    if (status !== 'signedIn') return;

    const requestSessionRun = createSyncScheduler({
      run: () =>
        runSync({
          api: session.api,
          journal,
          photoFiles,
          signal,
          onDownloadProgress: (download) => statusStore.setState({ download }),
        }),
      canRun: () => network.isOnline(),
      onPhaseChange: (phase) => statusStore.setState({ phase }),
      signal,
    });
    requestRun = requestSessionRun;
    void delay.then(() => {
      if (signal.aborted) return;
      startSyncTriggers({
        services,
        session,
        journal,
        requestRun: requestSessionRun,
        signal,
      });
    });
  }

  return {
    statusStore,
    syncNow() {
      const journal = session.store.getState().accountData?.journal;
      // The run is queued behind this write, and reports any storage failure itself.
      if (journal) retryRejectedRecords(journal).catch(() => undefined);
      requestRun?.();
    },
    start() {
      let abortController = new AbortController();
      startSessionSync(session.store.getState(), abortController.signal);
      const unsubscribe = session.store.subscribe((state, previous) => {
        if (state.sessionId === previous.sessionId) return;
        abortController.abort();
        abortController = new AbortController();
        startSessionSync(state, abortController.signal);
      });
      return () => {
        unsubscribe();
        abortController.abort();
      };
    },
  };
}
