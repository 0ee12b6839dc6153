import axios, { type AxiosInstance } from 'axios';
import { NIL as SINGLETON_ID } from 'uuid';

import type { Account, ApiSchemas, AuthResponse } from '../../src/api/apiTypes';
import { createId } from '../../src/domain/ids';
import { DEFAULT_PREFERENCES } from '../../src/domain/records';
import { SERVER_URL } from './environment';

export interface TestUser {
  email: string;
  password: string;
  token: string;
  account: Account;
  /** Calls the server as this user. */
  api: AxiosInstance;
}

type RecordType = Exclude<keyof ApiSchemas['PushRequest'], 'deviceId'>;

/** Record contents by type. `updatedAt`, and the `id` of a singleton, are filled in. */
export type TestRecords = Partial<Record<RecordType, object[]>>;

export interface TestUserOptions extends TestRecords {
  isPro?: boolean;
  /** Adds eight weeks of meals, weights, favorites and targets. */
  hasSampleJournal?: boolean;
  /** Defaults to true. */
  isOnboarded?: boolean;
  /** Defaults to true. When false, the app asks before the first estimate. */
  hasAiConsent?: boolean;
}

export async function pushRecords(api: AxiosInstance, records: TestRecords) {
  const updatedAt = new Date().toISOString();
  const stampedRecords = Object.entries(records).map(([type, contents]) => [
    type,
    contents.map((content) => ({ id: SINGLETON_ID, updatedAt, ...content })),
  ]);
  const { data } = await api.post<ApiSchemas['PushResponse']>('/sync', {
    deviceId: createId(),
    ...Object.fromEntries(stampedRecords),
  });
  const failure = data.results.find(({ status }) => status !== 'accepted');
  if (failure) throw new Error(`push test records: ${JSON.stringify(failure)}`);
}

export async function pullRecords({ api }: TestUser) {
  return (await api.get<ApiSchemas['PullResponse']>('/sync')).data;
}

/** Creates an account of its own for one test, so that tests can run in parallel. */
export async function createTestUser({
  isPro = false,
  hasSampleJournal = false,
  isOnboarded = true,
  hasAiConsent = true,
  ...records
}: TestUserOptions = {}): Promise<TestUser> {
  const credentials = {
    email: `${createId().slice(0, 8)}@mealjot.test`,
    password: createId(),
  };
  const { data: session } = await axios.post<AuthResponse>(`${SERVER_URL}/auth/signup`, {
    ...credentials,
    birthYear: 1990,
  });
  const api = axios.create({
    baseURL: SERVER_URL,
    headers: { Authorization: `Bearer ${session.token}` },
  });

  if (isPro) await api.post('/dev/billing', { action: 'grant', plan: 'yearly' });
  if (hasSampleJournal) await api.post('/dev/sample-journal');
  const preferences = { ...DEFAULT_PREFERENCES, disclaimerAcceptedAt: new Date() };
  await pushRecords(api, {
    ...(hasAiConsent && { consents: [{ aiProcessingAllowed: true }] }),
    ...records,
    ...(isOnboarded && {
      preferences: [{ ...preferences, ...records.preferences?.[0] }],
    }),
  });

  const { data: account } = await api.get<Account>('/account');
  return { ...credentials, token: session.token, account, api };
}
