import { createStore } from 'zustand/vanilla';

import { createApiClient, type ApiClient } from '../api/apiClient';
import type { Account, AuthResponse } from '../api/apiTypes';
import { fetchAccount, renewToken, revokeSession } from '../api/session';
import type { Services } from '../services/services';
import {
  closeAccountData,
  openAccountData,
  removeAccountData,
  type AccountData,
  type AccountDataServices,
} from './accountData';
import { SESSION_KEY } from './storageKeys';
import { readStoredSession, writeStoredSession } from './storedSession';
import { createTaskQueue } from './taskQueue';

const TOKEN_RENEWAL_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * `expired` keeps the account's data open but has no token. `unreadable` means that the
 * storage or the keychain could not be read, which is not a sign-out.
 */
export type SessionStatus =
  'loading' | 'unreadable' | 'signedOut' | 'expired' | 'signedIn';

export interface SessionState {
  status: SessionStatus;
  /** Changes when a session starts or ends, but not when its token is renewed. */
  sessionId: number;
  token?: string;
  tokenIssuedAtMs?: number;
  account?: Account;
  accountData?: AccountData;
}

interface SessionServices extends AccountDataServices {
  tokenStorage: Services['tokenStorage'];
  config: Pick<Services['config'], 'apiUrl'>;
}

/** Who is signed in, and the API client that acts for them. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'loading', sessionId: 0 }));
  readonly api: ApiClient;
  private readonly queue = createTaskQueue();
  private accountRequestCount = 0;

  constructor(
    private readonly services: SessionServices,
    private readonly getDeviceTimeMs: () => number,
  ) {
    // If the storage write fails, the next start gets the same 401 and repeats it.
    this.api = createApiClient({
      baseUrl: services.config.apiUrl,
      getSession: this.store.getState,
      onUnauthorized: () => void this.expire().catch(() => undefined),
      onAccountDeleted: () => void this.clear().catch(() => undefined),
    });
  }

  /** Opens the stored session. Call it again to retry after `unreadable`. */
  restore(): Promise<void> {
    return this.queue(async () => {
      const { status } = this.store.getState();
      if (status !== 'loading' && status !== 'unreadable') return;
      try {
        const [stored, token] = await Promise.all([
          readStoredSession(this.services.storage),
          this.services.tokenStorage.getToken(),
        ]);
        if (!stored) return this.replaceSession({ status: 'signedOut' });
        this.replaceSession({
          ...stored,
          status: token ? 'signedIn' : 'expired',
          token: token ?? undefined,
          accountData: await this.openData(stored.account.id),
        });
      } catch {
        this.replaceSession({ status: 'unreadable' });
      }
    });
  }

  /** Data that an expired account left on the device stays there, closed. */
  start({ token, account }: AuthResponse): Promise<void> {
    return this.queue(async () => {
      const { storage, tokenStorage } = this.services;
      const previous = this.store.getState();
      const isSameAccount = previous.account?.id === account.id;
      const accountData = isSameAccount
        ? previous.accountData
        : await this.openData(account.id);
      const stored = { account, tokenIssuedAtMs: this.getDeviceTimeMs() };

      // In this order, no interruption pairs one account's token with another's data.
      await tokenStorage.removeToken();
      await writeStoredSession(storage, stored);
      await tokenStorage.setToken(token);

      this.replaceSession({ ...stored, status: 'signedIn', token, accountData });
      if (!isSameAccount) await closeAccountData(previous.accountData);
    });
  }

  /** Signs out at once, also offline. Unsynced changes are discarded. */
  signOut(): Promise<void> {
    if (this.store.getState().token) revokeSession(this.api).catch(() => undefined);
    return this.clear();
  }

  /** Ends the session and removes the account's data from the device. */
  clear(): Promise<void> {
    const { account, accountData } = this.store.getState();
    if (account) this.replaceSession({ status: 'signedOut' });
    return this.queue(async () => {
      if (!account) return;
      await closeAccountData(accountData);
      await this.services.tokenStorage.removeToken();
      await removeAccountData(this.services, account.id);
      await this.services.storage.removeItem(SESSION_KEY);
    });
  }

  /** Fetches the account with its entitlement, and renews a token older than a day. */
  async refreshAccount(): Promise<Account> {
    const { sessionId, tokenIssuedAtMs = 0 } = this.store.getState();
    const requestNumber = ++this.accountRequestCount;
    const nowMs = this.getDeviceTimeMs();
    const { account, token } =
      Math.abs(nowMs - tokenIssuedAtMs) > TOKEN_RENEWAL_AGE_MS
        ? await renewToken(this.api)
        : { account: await fetchAccount(this.api), token: undefined };

    await this.queue(async () => {
      const isCurrent = () => this.store.getState().sessionId === sessionId;
      if (!isCurrent() || requestNumber !== this.accountRequestCount) return;
      const stored = { account, tokenIssuedAtMs: token ? nowMs : tokenIssuedAtMs };
      this.store.setState(token ? { ...stored, token } : stored);
      if (token) await this.services.tokenStorage.setToken(token);
      await writeStoredSession(this.services.storage, stored);
    });
    return account;
  }

  private async expire(): Promise<void> {
    const { status, account, accountData } = this.store.getState();
    if (status !== 'signedIn') return;
    this.replaceSession({ status: 'expired', account, accountData });
    await this.queue(async () => {
      if (!this.store.getState().token) await this.services.tokenStorage.removeToken();
    });
  }

  private openData(accountId: string): Promise<AccountData> {
    return openAccountData(this.services.storage, accountId, this.getDeviceTimeMs);
  }

  private replaceSession(state: Omit<SessionState, 'sessionId'>): void {
    this.store.setState(
      { ...state, sessionId: this.store.getState().sessionId + 1 },
      true,
    );
  }
}
