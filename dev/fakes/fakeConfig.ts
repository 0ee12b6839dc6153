import type { AppConfig } from '../../src/services/config';

export const FAKE_CONFIG: AppConfig = {
  apiUrl: 'http://127.0.0.1:8080',
  termsUrl: 'https://mealjot.test/terms',
  privacyUrl: 'https://mealjot.test/privacy',
  manageSubscriptionUrl: 'https://mealjot.test/subscription',
  aiProviderName: 'Mealjot Dev AI',
  appVersion: '1.0.0',
};
