import withReleaseSettingsCheck from './withReleaseSettingsCheck';

const CONFIG = { name: 'Mealjot' };
const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_AI_PROVIDER_NAME: 'Example AI',
} as const;

afterEach(() => jest.restoreAllMocks());

test.each([
  { name: 'EXPO_PUBLIC_API_URL', value: 'http://api.example.com' },
  { name: 'EXPO_PUBLIC_TERMS_URL', value: undefined },
  { name: 'EXPO_PUBLIC_AI_PROVIDER_NAME', value: ' ' },
])('a release build fails when $name is $value', ({ name, value }) => {
  jest.replaceProperty(process, 'env', { ...RELEASE_ENVIRONMENT, [name]: value });

  expect(() => withReleaseSettingsCheck(CONFIG)).toThrow(name);
});

test('a release build accepts complete settings', () => {
  jest.replaceProperty(process, 'env', RELEASE_ENVIRONMENT);

  expect(withReleaseSettingsCheck(CONFIG)).toBe(CONFIG);
});

test('a development build needs no settings', () => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development' });

  expect(withReleaseSettingsCheck(CONFIG)).toBe(CONFIG);
});
