import { FAKE_CONFIG } from '../../dev/fakes/fakeConfig';
import { parseAppConfig } from './config';

test('removes a trailing slash from apiUrl', () => {
  const actual = parseAppConfig({ ...FAKE_CONFIG, apiUrl: 'https://api.example.com/' });

  expect(actual.apiUrl).toBe('https://api.example.com');
});

test.each([
  { name: 'apiUrl', value: undefined },
  { name: 'termsUrl', value: 'example.com/terms' },
  { name: 'aiProviderName', value: ' ' },
])('names the invalid setting $name', ({ name, value }) => {
  expect(() => parseAppConfig({ ...FAKE_CONFIG, [name]: value })).toThrow(name);
});
