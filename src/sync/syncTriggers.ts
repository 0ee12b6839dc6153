import type { Services } from '../services/services';
import type { Journal } from '../store/journal/Journal';
import type { Session } from '../store/Session';
import { connectRealtime } from './realtime';

interface SyncTriggerOptions {
  services: Pick<Services, 'config' | 'network' | 'lifecycle'>;
  session: Session;
  journal: Journal;
  requestRun: () => void;
  signal: AbortSignal;
}

/** Requests a run now, after each save, on reconnect, on foreground and on server changes. */
export function startSyncTriggers(options: SyncTriggerOptions): void {
  const { services, session, journal, requestRun, signal } = options;
  const { config, network, lifecycle } = services;
  let disconnectRealtime: (() => void) | undefined;

  function handleConnectivityChange(): void {
    disconnectRealtime?.();
    disconnectRealtime = undefined;
    if (!network.isOnline()) return;
    requestRun();
    if (!lifecycle.isForeground()) return;

    // The cached account stays in use when this fails.
    session.refreshAccount().catch(() => undefined);
    disconnectRealtime = connectRealtime({
      apiUrl: config.apiUrl,
      getToken: () => session.store.getState().token,
      onSyncDue: requestRun,
    });
  }

  const unsubscribeFunctions = [
    network.subscribe(handleConnectivityChange),
    lifecycle.subscribe(handleConnectivityChange),
    journal.store.subscribe((state, previous) => {
      if (state.editCount !== previous.editCount) requestRun();
    }),
  ];
  signal.addEventListener('abort', () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    disconnectRealtime?.();
  });
  handleConnectivityChange();
}
