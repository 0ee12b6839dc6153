import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface StubRequest {
  /** Such as `POST /estimate`. */
  route: string;
  /** Parsed when it is JSON. */
  data: unknown;
  params: unknown;
  authorization: unknown;
}

export type StubResponse =
  | { status?: number; data?: unknown; headers?: Record<string, string> }
  | 'network'
  | 'timeout';

type StubHandler = (request: StubRequest) => StubResponse | Promise<StubResponse>;

function readRequest(config: InternalAxiosRequestConfig): StubRequest {
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    data: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    params: config.params,
    authorization: config.headers.Authorization,
  };
}

/** An axios adapter with preset responses. A route without one fails as a network error. */
export function createStubServer() {
  const requests: StubRequest[] = [];
  const handlers = new Map<string, StubHandler>();

  const adapter: AxiosAdapter = async (config) => {
    const request = readRequest(config);
    requests.push(request);
    const stub = (await handlers.get(request.route)?.(request)) ?? 'network';
    if (stub === 'network') throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (stub === 'timeout') throw new AxiosError('timeout exceeded', 'ETIMEDOUT', config);

    const { status = 200, data, headers = {} } = stub;
    const response = { status, statusText: '', data, headers, config };
    if (status < 400) return response;
    throw new AxiosError(`status ${status}`, 'ERR_BAD_RESPONSE', config, null, response);
  };

  return {
    adapter,
    requests,
    respond(route: string, response: StubResponse | StubHandler): void {
      handlers.set(route, typeof response === 'function' ? response : () => response);
    },
  };
}
