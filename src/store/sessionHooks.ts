import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ApiClient } from '../api/apiClient';
import type { Account, AuthResponse } from '../api/apiTypes';
import type { Rejection } from '../domain/records';
import { useServices } from '../services/ServicesContext';
import type { Entry } from './journal/journalRecord';
import { selectUnsyncedEntries } from './journal/selectors';
import { useStores } from './StoreProvider';
import { useJournalState, useLoadedMonths } from './useJournalState';

export function useApi(): ApiClient {
  return useStores().session.api;
}

export function useSession() {
  return useStore(
    useStores().session.store,
    useShallow(({ status, account, token }) => ({ status, account, token })),
  );
}

/** For screens behind sign-in. Elsewhere, read the optional `useSession().account`. */
export function useAccount(): Account {
  const account = useStore(useStores().session.store, (state) => state.account);
  if (!account) throw new Error('useAccount was called without an account');
  return account;
}

export function useSessionActions() {
  const { session } = useStores();
  return useMemo(
    () => ({
      startSession: (response: AuthResponse) => session.start(response),
      signOut: () => session.signOut(),
      clearDeletedAccount: () => session.clear(),
      refreshAccount: () => session.refreshAccount(),
    }),
    [session],
  );
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export interface RejectedRecord extends Entry {
  id: string;
  rejection?: Rejection;
}

export function useSyncStatus() {
  const { sync } = useStores();
  const isOnline = useIsOnline();
  const phase = useStore(sync.statusStore, (status) => status.phase);
  const lastSyncedAt = useJournalState((state) => state.progress.lastSyncedAt);
  const isLoaded = useLoadedMonths();
  const unsyncedEntries = useJournalState(selectUnsyncedEntries);
  const rejectedRecords = useMemo(
    (): RejectedRecord[] =>
      unsyncedEntries
        .filter(({ record }) => record.syncState === 'rejected')
        .map((entry) => ({
          ...entry,
          id: entry.record.id,
          rejection: entry.record.rejection,
        })),
    [unsyncedEntries],
  );

  return {
    phase: isOnline ? phase : ('offline' as const),
    /** Does not include `rejectedRecords`. */
    pendingRecordCount: unsyncedEntries.length - rejectedRecords.length,
    rejectedRecords,
    /** False while older months, which the counts may lack, are still being read. */
    isLoaded,
    lastSyncedAt,
    /** Syncs without waiting for the backoff, and sends rejected records again. */
    syncNow: sync.syncNow,
  };
}
