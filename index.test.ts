import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

// These libraries need native code. Every adapter runs as it ships.
jest.mock('@bittingz/expo-widgets', () => ({ setWidgetData: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-apple-authentication', () => ({ isAvailableAsync: async () => false }));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  cancelScheduledNotificationAsync: async () => {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-audio', () => ({ RecordingPresets: {} }));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.0.0' } },
}));

Object.assign(process.env, {
  EXPO_PUBLIC_API_URL: 'https://api.mealjot.test',
  EXPO_PUBLIC_TERMS_URL: 'https://mealjot.test/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://mealjot.test/privacy',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
});
// An import statement would run before the settings above exist.
jest.requireActual('./index');

test('the production entry point starts on the Welcome screen', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0]!;

  render(createElement(RootComponent));

  expect(
    await screen.findByRole('button', { name: /sign in/i }, { timeout: 20_000 }),
  ).toBeVisible();
});
