import type { Account, AuthResponse } from '../api/apiTypes';
import type {
  Favorite,
  Meal,
  Preferences,
  Profile,
  Targets,
  WeightEntry,
} from '../domain/records';
import type { Services } from '../services/services';
import { createStores, type Stores } from '../store/createStores';
import type { Journal } from '../store/journal/Journal';
import { createJournalActions } from '../store/journal/journalActions';
import { listEntries } from '../store/journal/partitions';
import { createStubServer } from './createStubServer';

export interface TestData {
  /** Null starts signed out. */
  account?: Partial<Account> | null;
  meals?: Meal[];
  favorites?: Favorite[];
  weights?: WeightEntry[];
  targets?: Targets;
  profile?: Profile;
  preferences?: Partial<Preferences>;
  aiConsent?: boolean;
}

export function buildAuthResponse(account: Partial<Account> = {}): AuthResponse {
  return {
    token: 'test-token',
    expiresAt: '2099-01-01T00:00:00Z',
    account: {
      id: '0b0e7c1e-5a0c-4c53-9d3e-1f6f4f0a8a01',
      email: 'ann@example.com',
      birthYear: 1990,
      freeEstimateUsed: false,
      entitlement: { pro: false },
      ...account,
    },
  };
}

export function getOpenJournal(stores: Pick<Stores, 'session'>): Journal {
  const journal = stores.session.store.getState().accountData?.journal;
  if (!journal) throw new Error('no account is signed in');
  return journal;
}

/**
 * Real stores over a stub server. Sync does not run. `data` is stored as synced, so only
 * later edits are pending. If `services` already holds a session, it is restored instead.
 */
export async function createTestStores(services: Services, data: TestData = {}) {
  const realStores = createStores(services);
  const stores: Stores = {
    ...realStores,
    sync: { ...realStores.sync, start: () => () => {} },
  };
  const server = createStubServer();
  const actions = createJournalActions(
    () => getOpenJournal(stores),
    stores.defaultPreferences,
  );
  stores.session.api.defaults.adapter = server.adapter;

  await stores.session.restore();
  const isRestored = stores.session.store.getState().status !== 'signedOut';
  if (data.account === null || isRestored) return { stores, server, actions };

  await stores.session.start(buildAuthResponse(data.account));
  for (const meal of data.meals ?? []) await actions.saveMeal(meal);
  for (const favorite of data.favorites ?? []) await actions.saveFavorite(favorite);
  for (const weight of data.weights ?? []) await actions.saveWeight(weight);
  if (data.targets) await actions.saveTargets(data.targets);
  if (data.profile) await actions.saveProfile(data.profile);
  if (data.preferences) await actions.savePreferences(data.preferences);
  if (data.aiConsent !== undefined) await actions.saveAiConsent(data.aiConsent);
  await getOpenJournal(stores).update(({ partitions }) => ({
    entries: listEntries(partitions).map(({ type, record }) => ({
      type,
      record: { ...record, syncState: 'synced' },
    })),
    progress: { hasCompletedFirstDownload: true },
  }));
  return { stores, server, actions };
}
