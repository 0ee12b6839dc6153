import { act, screen } from '@testing-library/react-native';

import type { StandInSettings } from '../../../dev/standInSettings';
import { strings } from '../../i18n';
import { buildAuthResponse } from '../../testing/createTestStores';
import { fillField, pressButton } from '../../testing/mealScreens';
import { renderApp } from '../../testing/renderApp';

async function renderAddMeal(standIns?: Partial<StandInSettings>) {
  const app = await renderApp({
    route: { name: 'AddMeal' },
    account: { entitlement: { pro: true } },
    aiConsent: true,
    standIns,
  });
  app.server.respond('POST /transcribe', { data: { text: 'two eggs' } });
  return app;
}

async function recordVoice() {
  await pressButton('Record');
  await screen.findByText('0:05');
  await pressButton('Done');
}

test('Use appends the transcript to the typed text and deletes the recording', async () => {
  const { services } = await renderAddMeal();
  await fillField(strings.meal.add.textLabel, 'A latte');
  await recordVoice();
  await screen.findByDisplayValue('two eggs');

  await pressButton('Use');

  expect(await screen.findByDisplayValue(/^A latte\stwo eggs$/)).toBeOnTheScreen();
  expect(services.audio.recordingUris.size).toBe(0);
});

test('a transcript that would exceed the meal text limit cannot be used', async () => {
  await renderAddMeal();
  await fillField(strings.meal.add.textLabel, 'a'.repeat(995));

  await recordVoice();

  expect(await screen.findByText(/Shorten this by 4\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use' })).toBeDisabled();
});

test('a retry after a timeout needs no new recording', async () => {
  const { server } = await renderAddMeal();
  server.respond('POST /transcribe', 'timeout');
  await recordVoice();
  await screen.findByText(/That took too long/);
  server.respond('POST /transcribe', { data: { text: 'two eggs' } });

  await pressButton('Try again');

  expect(await screen.findByDisplayValue('two eggs')).toBeOnTheScreen();
});

test('a silent recording is not sent', async () => {
  const { services, server } = await renderAddMeal();
  services.audio.setRecorderStatus({ levelDb: -160 });

  await recordVoice();

  expect(await screen.findByText('We couldn’t hear anything')).toBeOnTheScreen();
  expect(server.requests.map(({ route }) => route)).not.toContain('POST /transcribe');
});

test('a recording that ends offline is transcribed on reconnection', async () => {
  const { services } = await renderAddMeal();
  await pressButton('Record');
  await screen.findByText('0:05');
  act(() => services.network.setOnline(false));
  await pressButton('Done');
  await screen.findByText(/Reconnect to turn your recording into text/);

  act(() => services.network.setOnline(true));

  expect(await screen.findByDisplayValue('two eggs')).toBeOnTheScreen();
});

test('a 402 opens the Paywall, and the recording is sent after the purchase', async () => {
  const { server } = await renderAddMeal();
  server.respond('POST /transcribe', {
    status: 402,
    data: { code: 'subscription_required' },
  });
  server.respond('GET /account', { data: buildAuthResponse().account });
  server.respond('POST /dev/billing', {});
  await recordVoice();
  await screen.findByRole('radio', { name: /Yearly/ });
  server.respond('POST /transcribe', { data: { text: 'two eggs' } });

  await pressButton('Subscribe');

  expect(await screen.findByDisplayValue('two eggs')).toBeOnTheScreen();
});

test('Cancel releases the microphone and deletes the recording', async () => {
  const { services } = await renderAddMeal();
  await pressButton('Record');
  await screen.findByText('0:05');

  await pressButton('Cancel');

  expect(services.audio.isMicrophoneOpen()).toBe(false);
  expect(services.audio.recordingUris.size).toBe(0);
});

test('a denied microphone shows a link to the system settings', async () => {
  const { services } = await renderAddMeal({ microphonePermission: 'denied' });

  await pressButton('Record');
  await pressButton('Open Settings');

  expect(services.systemSettings.openedUrls).toEqual(['app-settings:']);
});
