import { AxiosError, getAdapter, type InternalAxiosRequestConfig } from 'axios';

import { createFakeDocuments } from '../../dev/fakes/fakeDevice';
import { createFakePhotoFiles } from '../../dev/fakes/fakePhotos';
import { createFakeStorage, createFakeTokenStorage } from '../../dev/fakes/fakeStorage';
import type { AuthResponse } from '../../src/api/apiTypes';
import { createId } from '../../src/domain/ids';
import { DEFAULT_PREFERENCES } from '../../src/domain/records';
import { createJournalActions } from '../../src/store/journal/journalActions';
import { listPartitions } from '../../src/store/journal/partitions';
import {
  listWeights,
  selectFavorites,
  selectMealMonths,
} from '../../src/store/journal/selectors';
import { Session } from '../../src/store/Session';
import { runSync } from '../../src/sync/runSync';
import { createFaultyStorage } from '../../src/testing/createFaultyStorage';

export const DAY_MS = 24 * 60 * 60 * 1000;

const PASSWORD = 'sync-test-password';
const httpAdapter = getAdapter('http');

/** Decides the fate of one request. `send` delivers it to the real server. */
export type Transport = <Response>(
  route: string,
  send: () => Promise<Response>,
) => Promise<Response | 'lost'>;

export const reliableTransport: Transport = (_route, send) => send();

/** The app's real session, journal and sync engine, on in-memory storage. */
export class TestDevice {
  readonly storage = createFaultyStorage(createFakeStorage());
  readonly photoFiles = createFakePhotoFiles();
  private readonly tokenStorage = createFakeTokenStorage();
  readonly actions = createJournalActions(() => this.journal, DEFAULT_PREFERENCES);
  transport = reliableTransport;
  clockSkewMs = 0;
  session: Session;

  constructor(private readonly apiUrl: string) {
    this.session = this.createSession();
  }

  get journal() {
    const journal = this.session.store.getState().accountData?.journal;
    if (!journal) throw new Error('device has no open journal');
    return journal;
  }

  get state() {
    return this.journal.store.getState();
  }

  /** Resolves to the email address of the new account. */
  async signUp(): Promise<string> {
    const email = `${createId()}@mealjot.test`;
    await this.authenticate('/auth/signup', {
      email,
      password: PASSWORD,
      birthYear: 1990,
    });
    return email;
  }

  signIn(email: string): Promise<void> {
    return this.authenticate('/auth/login', { email, password: PASSWORD });
  }

  sync(): Promise<void> {
    return runSync({
      api: this.session.api,
      journal: this.journal,
      photoFiles: this.photoFiles,
      signal: new AbortController().signal,
    });
  }

  /** Discards everything in memory and starts from storage. */
  async restart(): Promise<void> {
    this.storage.faults.remainingWriteCount = Infinity;
    this.session = this.createSession();
    await this.session.restore();
    await this.journal.loadPartitions();
  }

  listMeals() {
    return selectMealMonths(this.state).flatMap((month) => month.meals);
  }

  listFavorites() {
    return selectFavorites(this.state);
  }

  listWeights() {
    return listWeights(listPartitions(this.state.partitions, 'weights'));
  }

  private async authenticate(path: string, credentials: object): Promise<void> {
    const response = await this.session.api.post<AuthResponse>(path, credentials);
    await this.session.start(response.data);
  }

  private createSession(): Session {
    const { storage, tokenStorage, photoFiles } = this;
    const config = { apiUrl: this.apiUrl };
    const session = new Session(
      { config, storage, tokenStorage, photoFiles, documents: createFakeDocuments() },
      () => Date.now() + this.clockSkewMs,
    );
    session.api.defaults.adapter = (request) => this.sendRequest(request);
    return session;
  }

  private async sendRequest(request: InternalAxiosRequestConfig) {
    const route = `${request.method?.toUpperCase()} ${request.url}`;
    const response = await this.transport(route, () => httpAdapter(request));
    if (response === 'lost')
      throw new AxiosError('Network Error', 'ERR_NETWORK', request);
    return response;
  }
}

/** Creates an account, and two devices that have completed its first download. */
export async function createDevicePair(apiUrl: string) {
  const first = new TestDevice(apiUrl);
  const second = new TestDevice(apiUrl);
  const email = await first.signUp();
  await second.signIn(email);
  await syncInOrder(first, second);
  return { first, second, email };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}
