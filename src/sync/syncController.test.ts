import { createStores } from '../store/createStores';
import { buildErrorResponse, createTestApp } from '../testing/createTestApp';
import { buildMeal } from '../testing/recordBuilders';
import { createSyncController } from './syncController';

class FakeWebSocket {
  static instances: FakeWebSocket[] = [];
  onopen?: () => void;
  onmessage?: () => void;
  onclose?: (event: { code: number }) => void;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

async function startSync() {
  const app = await createTestApp();
  const controller = createSyncController(app.services, app.session);
  controller.start();
  await flushTasks();
  app.server.requests.length = 0;
  const countRuns = () =>
    app.listRoutes().filter((route) => route === 'GET /sync').length;
  return { ...app, controller, countRuns, socket: FakeWebSocket.instances[0] };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

afterEach(() => jest.clearAllTimers());

test('a save is pushed', async () => {
  const app = await startSync();

  await app.actions.saveMeal(buildMeal());
  await flushTasks();

  expect(await app.listAllMeals()).toMatchObject([{ syncState: 'synced' }]);
});

test('a save made offline is pushed on reconnect', async () => {
  const app = await startSync();
  app.services.network.setOnline(false);
  await app.actions.saveMeal(buildMeal());
  await flushTasks();
  expect(app.listRoutes()).toEqual([]);

  app.services.network.setOnline(true);
  await flushTasks();

  expect(app.listRoutes()).toContain('POST /sync');
});

test('the socket closes in the background and reopens in the foreground', async () => {
  const app = await startSync();

  app.services.lifecycle.setForeground(false);
  app.services.lifecycle.setForeground(true);

  expect(app.socket?.close).toHaveBeenCalled();
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('the token goes in the first message, not in the URL', async () => {
  const { socket } = await startSync();

  socket?.onopen?.();

  expect(socket?.url).toBe('ws://127.0.0.1:8080/realtime');
  expect(socket?.send).toHaveBeenCalledWith('{"token":"test-token"}');
});

test('notifications during a run lead to one more run', async () => {
  const app = await startSync();

  app.socket?.onmessage?.();
  app.socket?.onmessage?.();
  app.socket?.onmessage?.();
  await flushTasks();

  expect(app.countRuns()).toBe(2);
});

test('a dropped socket reconnects', async () => {
  const { socket } = await startSync();

  socket?.onclose?.({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(FakeWebSocket.instances).toHaveLength(2);
});

test('failed runs are retried with growing delays', async () => {
  const app = await startSync();
  jest
    .spyOn(Math, 'random')
    .mockReturnValueOnce(1)
    .mockReturnValueOnce(1)
    .mockReturnValueOnce(1);
  app.server.respond('GET /sync', 'network');

  app.controller.syncNow();
  await jest.advanceTimersByTimeAsync(1000 + 2000 + 3999);

  expect(app.countRuns()).toBe(3);
  expect(app.controller.statusStore.getState().phase).toBe('error');
});

test('a revoked session expires and stops syncing', async () => {
  const app = await startSync();
  app.server.respond('GET /sync', buildErrorResponse(401, 'unauthorized'));

  app.socket?.onclose?.({ code: 4401 });
  await jest.advanceTimersByTimeAsync(120_000);

  expect(app.session.store.getState().status).toBe('expired');
  expect(app.countRuns()).toBe(1);
});

test('a photo file that nothing refers to is removed at start', async () => {
  const app = await createTestApp();
  app.services.network.setOnline(false);
  await app.services.photoFiles.save('orphan.jpg', 'file:///orphan.jpg');
  await app.services.photoFiles.save('pending.jpg', 'file:///pending.jpg');
  await app.actions.saveMeal(buildMeal({ photoPath: 'pending.jpg' }));
  const { session, sync } = createStores(app.services);

  sync.start();
  await session.restore();
  await jest.advanceTimersByTimeAsync(1000);

  expect(await app.services.photoFiles.list()).toEqual(['pending.jpg']);
});
