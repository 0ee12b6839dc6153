import { isAxiosError, isCancel } from 'axios';

import type { ApiSchemas } from './apiTypes';

/** `cancelled` is an aborted request, or a response to a session that has since ended. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'network' | 'timeout' | 'cancelled';

interface ApiErrorDetails {
  status?: number;
  fields?: string[];
  retryAfterSeconds?: number;
}

/** The only error with which the API client rejects. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly status?: number;
  readonly fields: string[];
  readonly retryAfterSeconds?: number;

  constructor(code: ApiErrorCode, message: string = code, details: ApiErrorDetails = {}) {
    super(message);
    this.code = code;
    this.status = details.status;
    this.fields = details.fields ?? [];
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Codes for responses without the API's error body, such as those of a proxy. */
const CODES_BY_STATUS: Record<number, ApiErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  429: 'rate_limited',
  502: 'service_unavailable',
  503: 'service_unavailable',
  504: 'timeout',
};

export function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<Partial<ApiSchemas['Error']> | undefined>(error)) {
    return new ApiError('internal_error', String(error));
  }
  if (!error.response) {
    return new ApiError(
      error.code === 'ETIMEDOUT' ? 'timeout' : 'network',
      error.message,
    );
  }
  const { status, data, headers } = error.response;
  return new ApiError(
    data?.code ?? CODES_BY_STATUS[status] ?? 'internal_error',
    data?.message ?? error.message,
    {
      status,
      fields: data?.fields,
      retryAfterSeconds: Number(headers['retry-after']) || undefined,
    },
  );
}
