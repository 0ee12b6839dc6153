import { setWidgetData } from '@bittingz/expo-widgets';
import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, Platform } from 'react-native';

import { createAppLifecycle } from './lifecycle';
import { readDeviceLocale } from './locale';
import { createNetwork } from './network';
import { systemSettings } from './systemSettings';
import { widget } from './widget';

jest.mock('@bittingz/expo-widgets', () => ({ setWidgetData: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('expo-application', () => ({ applicationId: 'app.mealjot' }));
jest.mock('expo-localization', () => ({
  Weekday: { MONDAY: 2 },
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('network', () => {
  test("probes the app's own server", () => {
    createNetwork('https://api.example.com');

    expect(NetInfo.configure).toHaveBeenCalledWith({
      reachabilityUrl: 'https://api.example.com/healthz',
      useNativeReachability: false,
    });
  });

  test.each([
    { isConnected: true, isInternetReachable: true, expected: true },
    { isConnected: true, isInternetReachable: null, expected: true },
    { isConnected: true, isInternetReachable: false, expected: false },
    { isConnected: false, isInternetReachable: null, expected: false },
  ])('maps %j', ({ expected, ...state }) => {
    const network = createNetwork('https://api.example.com');
    const [emitState] = jest.mocked(NetInfo.addEventListener).mock.calls[0]!;

    emitState(state as never);

    expect(network.isOnline()).toBe(expected);
  });
});

test('lifecycle reports background and foreground, but not the inactive state', () => {
  const listener = jest.fn();
  createAppLifecycle().subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.calls[0]!;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test.each([
  {
    locale: { languageTag: 'en-US', measurementSystem: 'us' },
    calendar: { firstWeekday: 1, uses24hourClock: false },
    expected: { firstWeekday: 0, uses24HourClock: false, defaultUnits: 'imperial' },
  },
  {
    locale: { languageTag: 'de-DE', measurementSystem: 'metric' },
    calendar: { firstWeekday: 2, uses24hourClock: true },
    expected: { firstWeekday: 1, uses24HourClock: true, defaultUnits: 'metric' },
  },
])('reads the locale $locale.languageTag', ({ locale, calendar, expected }) => {
  jest.mocked(getLocales).mockReturnValue([locale as never]);
  jest.mocked(getCalendars).mockReturnValue([calendar as never]);

  expect(readDeviceLocale()).toEqual({ languageTag: locale.languageTag, ...expected });
});

test('widget passes the application ID on Android only', () => {
  const expected = Platform.select({ android: ['{}', 'app.mealjot'], ios: ['{}'] });

  widget.writeSnapshot('{}');

  expect(jest.mocked(setWidgetData).mock.calls).toEqual([expected]);
});

test('the system appearance removes the color scheme override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  systemSettings.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
