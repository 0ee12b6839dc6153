import { readBuildConfig } from '../src/services/native/buildConfig';
import { createNativeServices } from '../src/services/native/createNativeServices';
import type { Services } from '../src/services/services';
import { registerWidgetTask } from '../src/widget/widgetTask';
import { FAKE_CONFIG } from './fakes/fakeConfig';
import { createFakeBilling } from './fakes/fakeBilling';
import { getStandInSettings } from './standInSettingsStore';

/** A development build on a phone uses the real device and the fake store. */
export function createPhoneServices(): Services {
  const services = createNativeServices(readBuildConfig(FAKE_CONFIG));
  void registerWidgetTask(services);
  return {
    ...services,
    createBilling: (client) => createFakeBilling(client, getStandInSettings),
  };
}
