import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import { ApiError, convertToApiError } from './ApiError';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set by the request interceptor, to recognize responses to an earlier session. */
    sessionId?: number;
  }
}

const REQUEST_TIMEOUT_MS = 30_000;

export type ApiClient = AxiosInstance;

interface ApiClientOptions {
  baseUrl: string;
  /** `sessionId` changes on each sign-in and sign-out, but not on token renewal. */
  getSession: () => { sessionId: number; token?: string };
  onUnauthorized: () => void;
  onAccountDeleted: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  const isStale = (config?: AxiosRequestConfig) =>
    config !== undefined && config.sessionId !== options.getSession().sessionId;

  client.interceptors.request.use(
    (config) => {
      const { sessionId, token } = options.getSession();
      config.sessionId = sessionId;
      if (token) config.headers.setAuthorization(`Bearer ${token}`);
      return config;
    },
    null,
    // A request belongs to the session that was current when its caller made it.
    { synchronous: true },
  );

  client.interceptors.response.use(
    (response) => {
      if (isStale(response.config)) throw new ApiError('cancelled');
      return response;
    },
    (error: unknown) => {
      if (isAxiosError(error) && isStale(error.config)) throw new ApiError('cancelled');
      const apiError = convertToApiError(error);
      if (apiError.code === 'unauthorized') options.onUnauthorized();
      if (apiError.code === 'account_deleted') options.onAccountDeleted();
      throw apiError;
    },
  );

  return client;
}
