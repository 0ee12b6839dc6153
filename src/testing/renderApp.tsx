import { act, render, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { StandInSettings } from '../../dev/standInSettings';
import { AppContent } from '../AppContent';
import { AppProviders } from '../AppProviders';
import { DEFAULT_PREFERENCES } from '../domain/records';
import type { StackParams } from '../navigation/routes';
import type { DeviceLocale } from '../services/device';
import { createTestStores, type TestData } from './createTestStores';

type Route = {
  [Name in keyof StackParams]: { name: Name; params?: StackParams[Name] };
}[keyof StackParams];

interface RenderAppOptions extends TestData {
  /** The screen to open above the first one. */
  route?: Route;
  standIns?: Partial<StandInSettings>;
  locale?: Partial<DeviceLocale>;
}

/**
 * Renders the whole app with real stores and fake device services, signed in and past
 * onboarding unless the options say otherwise.
 */
export async function renderApp({
  route,
  standIns,
  locale,
  ...data
}: RenderAppOptions = {}) {
  const services = createFakeServices(standIns);
  services.locale = { ...services.locale, ...locale };
  const isSignedOut = data.account === null;
  const preferences = {
    ...DEFAULT_PREFERENCES,
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
    ...data.preferences,
  };
  const { stores, server, actions } = await createTestStores(
    services,
    isSignedOut ? data : { ...data, preferences },
  );
  const firstRoute = { name: isSignedOut ? 'Welcome' : 'Tabs' };
  const routes = route?.name === firstRoute.name ? [route] : [firstRoute, route];

  render(
    <AppProviders services={services} stores={stores}>
      <AppContent initialState={route && { routes: routes.filter((entry) => !!entry) }} />
    </AppProviders>,
  );
  await act(async () => {});
  return { services, stores, server, actions, user: userEvent.setup() };
}
