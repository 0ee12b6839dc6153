import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { toLocalDate } from '../domain/dates';
import { createTestStores } from '../testing/createTestStores';
import { buildMeal } from '../testing/recordBuilders';
import { registerWidgetTask } from './widgetTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  registerTaskAsync: jest.fn(),
  BackgroundTaskResult: { Success: 1 },
}));

function runDefinedTask() {
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall!;
  return runTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

test('registers an hourly task', async () => {
  await registerWidgetTask(createFakeServices());

  expect(registerTaskAsync).toHaveBeenCalledWith('refresh-widget', {
    minimumInterval: 60,
  });
});

test('the task writes the stored totals of today', async () => {
  const services = createFakeServices();
  await createTestStores(services, {
    meals: [buildMeal({ localDate: toLocalDate(new Date()) })],
  });
  await registerWidgetTask(services);

  await runDefinedTask();

  expect(JSON.parse(services.widget.getSnapshot()!).kcal.eaten).toBe(143);
});

test('the task clears the snapshot without an account', async () => {
  const services = createFakeServices();
  services.widget.writeSnapshot('{}');
  await registerWidgetTask(services);

  await runDefinedTask();

  expect(services.widget.getSnapshot()).toBeFalsy();
});
