import axios from 'axios';

import type { Services } from '../../src/services/services';

/** Calls a route of the dev server as the signed-in account. */
export async function callDevServer(
  { config, tokenStorage }: Services,
  method: 'PUT' | 'POST',
  path: string,
  body: object,
): Promise<void> {
  const token = await tokenStorage.getToken();
  if (!token) throw new Error(`${path} needs a signed-in account`);
  await axios.request({
    method,
    url: config.apiUrl + path,
    data: body,
    headers: { Authorization: `Bearer ${token}` },
  });
}
