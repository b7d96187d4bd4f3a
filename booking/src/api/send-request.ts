import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import i18next from 'i18next';

import { ApiError, createClientError } from './api-error';
import type { ErrorBody } from './generated/schema';

const http = axios.create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

/** Resolves with the response body, or rejects with an `ApiError` in the page's language. */
export async function sendRequest<Data>(
  method: 'GET' | 'POST' | 'PUT',
  url: string,
  config: Pick<AxiosRequestConfig, 'data' | 'params' | 'headers'> = {},
): Promise<Data> {
  const headers = { 'Accept-Language': i18next.language, ...config.headers };
  try {
    return (await http.request<Data>({ ...config, method, url, headers })).data;
  } catch (error) {
    throw toApiError(error);
  }
}

export function getBearerHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<ErrorBody | undefined>(error)) return createClientError('unexpected');
  if (!error.response) return createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const body = error.response.data;
  return body?.code ? new ApiError(body) : createClientError('unexpected');
}
