import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { ApiSchemas } from '../api/apiTypes';
import { RECORD_TYPES } from '../store/journal/journalRecord';
import { runSync } from '../sync/runSync';
import { createFaultyStorage } from './createFaultyStorage';
import type { StubRequest, StubResponse } from './createStubServer';
import { createTestStores, getOpenJournal, type TestData } from './createTestStores';

export function buildPullResponse(overrides: object = {}): StubResponse {
  const serverTime = new Date().toISOString();
  return {
    data: { cursor: 'c1', hasMore: false, remainingCount: 0, serverTime, ...overrides },
  };
}

export function buildErrorResponse(
  status: number,
  code: ApiSchemas['ErrorCode'],
): StubResponse {
  return { status, data: { code, message: code } };
}

/** Returns a `POST /sync` handler that gives each record the same result. */
export function createPushHandler(result: Omit<ApiSchemas['PushResult'], 'type' | 'id'>) {
  return (request: StubRequest): StubResponse => {
    const changes = request.data as ApiSchemas['Changes'];
    const results = RECORD_TYPES.flatMap((type) =>
      (changes[type] ?? []).map(({ id }) => ({ type, id, ...result })),
    );
    return { data: { results } };
  };
}

export function createFaultyServices() {
  const services = createFakeServices();
  return { ...services, storage: createFaultyStorage(services.storage) };
}

/** The app without screens, over a stub server that has no changes and accepts all. */
export async function createTestApp(
  data: TestData = {},
  services = createFaultyServices(),
) {
  const { stores, server, actions } = await createTestStores(services, data);
  const { session } = stores;
  server.respond('GET /sync', () => buildPullResponse());
  server.respond('POST /sync', createPushHandler({ status: 'accepted' }));
  server.respond('POST /photos', {});
  services.storage.writtenKeys.length = 0;

  return {
    services,
    stores,
    session,
    server,
    actions,
    getState: () => getOpenJournal(stores).store.getState(),
    listRoutes: () => server.requests.map((request) => request.route),
    listAllMeals: () => actions.loadMealsInRange('0000-01-01', '9999-12-31'),
    sync: () =>
      runSync({
        api: session.api,
        journal: getOpenJournal(stores),
        photoFiles: services.photoFiles,
        signal: new AbortController().signal,
      }),
  };
}

/** Starts the app again from what is in its storage. */
export function restartTestApp({ services }: { services: TestServices }) {
  services.storage.faults.remainingWriteCount = Infinity;
  return createTestApp({ account: null }, services);
}

type TestServices = ReturnType<typeof createFaultyServices>;
