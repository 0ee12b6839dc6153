import { DEFAULT_PREFERENCES, type Preferences } from '../domain/records';
import type { Services } from '../services/services';
import { createSyncController, type SyncController } from '../sync/syncController';
import { Session } from './Session';

export interface Stores {
  session: Session;
  sync: SyncController;
  /** The preferences of an account that has saved none. */
  defaultPreferences: Preferences;
}

export function createStores(services: Services): Stores {
  const session = new Session(services, () => Date.now());
  return {
    session,
    sync: createSyncController(services, session),
    defaultPreferences: { ...DEFAULT_PREFERENCES, units: services.locale.defaultUnits },
  };
}
