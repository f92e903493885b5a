import { AxiosError, AxiosHeaders, isAxiosError, isCancel } from 'axios';
import type { ApiSchemas } from './types';

/**
 * - `offline`: the server was not reached.
 * - `timeout`: no response within the client's timeout.
 * - `refused`: a 4xx of the API, with a `code`.
 * - `server`: a 5xx, or an error page of a proxy.
 * - `cancelled`: the request was aborted, or its session has ended.
 */
type ApiErrorKind = 'offline' | 'timeout' | 'refused' | 'server' | 'cancelled';

interface ApiErrorDetails extends Partial<ApiSchemas['Error']> {
  status?: number;
  retryAfterMs?: number;
}

/** The rejection of every failed request. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ApiSchemas['ErrorCode'];
  /** Keyed by path, such as `steps.0.name`. */
  readonly fields?: ApiSchemas['Error']['fields'];
  readonly retryAfterMs?: number;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(details.message ?? `Request failed: ${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.fields = details.fields;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function hasErrorCode(
  error: unknown,
  code: ApiSchemas['ErrorCode'],
): boolean {
  return error instanceof ApiError && error.code === code;
}

/** True when a request got no response, so a cache is shown as "Offline". */
export function isUnreachableError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.kind === 'offline' || error.kind === 'timeout')
  );
}

/** Converts a rejection of axios, and returns any other `error` unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('cancelled');
  }
  if (!isAxiosError<ApiSchemas['Error'] | undefined>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout =
      error.code === AxiosError.ECONNABORTED ||
      error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'offline');
  }
  const { status, data, headers } = error.response;
  if (!data?.code) {
    return new ApiError('server', { status });
  }
  return new ApiError(status < 500 ? 'refused' : 'server', {
    ...data,
    status,
    retryAfterMs:
      Number(AxiosHeaders.from(headers as AxiosHeaders).get('Retry-After')) *
        1000 || undefined,
  });
}
