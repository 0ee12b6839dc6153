// Release builds on both platforms refuse cleartext HTTP.
const HTTPS_URL = { pattern: /^https:\/\/\S+$/, description: 'an https:// URL' };

const SETTING_RULES = {
  EXPO_PUBLIC_API_URL: HTTPS_URL,
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL,
  EXPO_PUBLIC_AI_PROVIDER_NAME: { pattern: /\S/, description: 'a non-empty name' },
};

/**
 * Fails a release build whose app would stop at launch. Expo sets NODE_ENV to `production`
 * and evaluates the plugins whenever it builds a release bundle.
 */
module.exports = function withReleaseSettingsCheck(config) {
  if (process.env.NODE_ENV !== 'production') return config;
  const errors = Object.entries(SETTING_RULES)
    .filter(([name, { pattern }]) => !pattern.test(process.env[name] ?? ''))
    .map(([name, { description }]) => `${name} must be ${description}`);
  if (errors.length > 0) {
    throw new Error(`Invalid release settings:\n${errors.join('\n')}`);
  }
  return config;
};
