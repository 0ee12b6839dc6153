import { createStubServer, type StubResponse } from '../testing/createStubServer';
import { createApiClient } from './apiClient';

test.each<[string, StubResponse, object]>([
  ['no connection', 'network', { code: 'network' }],
  ['a timeout', 'timeout', { code: 'timeout' }],
  [
    'an invalid field',
    { status: 400, data: { code: 'invalid_request', message: '', fields: ['email'] } },
    { code: 'invalid_request', fields: ['email'] },
  ],
  [
    'a rate limit',
    { status: 429, data: { code: 'rate_limited' }, headers: { 'retry-after': '30' } },
    { code: 'rate_limited', retryAfterSeconds: 30 },
  ],
  [
    'an HTML page of a proxy',
    { status: 502, data: '<html>' },
    { code: 'service_unavailable' },
  ],
  ['a 401 without an error body', { status: 401, data: '' }, { code: 'internal_error' }],
])('%s rejects with an ApiError', async (_description, response, expected) => {
  const server = createStubServer();
  server.respond('GET /account', response);
  const client = createApiClient({
    baseUrl: '',
    getSession: () => ({ sessionId: 1 }),
    onUnauthorized: jest.fn(),
    onAccountDeleted: jest.fn(),
  });

  const actual = client.get('/account', { adapter: server.adapter });

  await expect(actual).rejects.toMatchObject({ name: 'ApiError', ...expected });
});
