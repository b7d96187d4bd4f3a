import type { ErrorBody } from './generated/api';

/**
 * The error of every failed request. `code` is the server's, or `offline`, `timeout` or
 * `unexpected` if the server sent no error body. `message` is user text in the app's language.
 */
export interface ApiError extends ErrorBody {
  /** The HTTP status, or 0 if there was no response. */
  status: number;
}

/** Reports whether `error` came from a request and, if `code` is given, has that code. */
export function isApiError(error: unknown, code?: string): error is ApiError {
  if (typeof error !== 'object' || error === null) return false;
  return 'status' in error && 'code' in error && (code === undefined || error.code === code);
}

/** Reports whether the status is 4xx, so that repeating the request would not help. */
export function isClientError(error: ApiError): boolean {
  return error.status >= 400 && error.status < 500;
}
