import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { parseAppConfig, type AppConfig } from '../config';

/** Reads the settings that the bundler inlined. `defaults` fills those that are unset. */
export function readBuildConfig(defaults: Partial<AppConfig> = {}): AppConfig {
  return parseAppConfig({
    apiUrl: process.env.EXPO_PUBLIC_API_URL ?? defaults.apiUrl,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL ?? defaults.termsUrl,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL ?? defaults.privacyUrl,
    aiProviderName: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? defaults.aiProviderName,
    appVersion: Constants.expoConfig?.version ?? defaults.appVersion,
    manageSubscriptionUrl:
      Platform.OS === 'android'
        ? 'https://play.google.com/store/account/subscriptions'
        : 'https://apps.apple.com/account/subscriptions',
  });
}
