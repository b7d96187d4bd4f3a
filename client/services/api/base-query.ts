import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import axios, { AxiosError, isAxiosError, isCancel } from 'axios';

import type { Language } from '@kavua/common/language';
import { resources } from '@/i18n/resources';
import type { Environment } from '@/services/environment';
import { setServerReachable, type ConnectivityState } from '@/store/connectivity-slice';
import type { PreferencesState } from '@/store/preferences-slice';
import { reportRejectedToken, type SessionState } from '@/store/session-slice';

import type { ApiError } from './api-error';
import type { ErrorBody } from './generated/api';
import { buildFormData, hasFilePart } from './multipart';

const requestTimeoutMs = 15_000;
const uploadTimeoutMs = 120_000;
const gatewayErrorStatuses = [502, 503, 504];

export interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  headers?: Record<string, string | undefined>;
  body?: unknown;
}

/** The slices that a request reads. `RootState` would be a circular type here. */
interface RequestState {
  session: SessionState;
  connectivity: ConnectivityState;
  preferences: PreferencesState;
}

function createLocalError(
  code: 'offline' | 'timeout' | 'unexpected',
  language: Language,
): ApiError {
  return { status: 0, code, message: resources[language].translation.common.errors[code] };
}

function toApiError(error: unknown, language: Language, hasTimeoutElapsed: boolean): ApiError {
  if (isCancel(error) || !isAxiosError<ErrorBody | undefined>(error)) {
    return createLocalError('unexpected', language);
  }
  const { code, response } = error as AxiosError<ErrorBody | undefined>;
  if (response?.data?.code) return { ...response.data, status: response.status };
  // React Native on Android reports a timeout as a network error.
  const isTimeout = code === AxiosError.ETIMEDOUT || (!response && hasTimeoutElapsed);
  if (isTimeout) return createLocalError('timeout', language);
  const isUnreachable = !response || gatewayErrorStatuses.includes(response.status);
  return createLocalError(isUnreachable ? 'offline' : 'unexpected', language);
}

/** Sends a request, records whether the server is reachable and ends the session on a 401. */
export const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, headers, ...request },
  { dispatch, getState, extra, signal },
) => {
  const { device, serverUrl } = extra as Environment;
  const readState = getState as () => RequestState;
  const { token } = readState().session;
  const language = readState().preferences.language ?? device.locale.language;
  if (!readState().connectivity.isConnected)
    return { error: createLocalError('offline', language) };

  const isUpload = hasFilePart(body);
  const timeout = isUpload ? uploadTimeoutMs : requestTimeoutMs;
  const deadline = device.clock.getTime() + timeout;

  try {
    const response = await axios.request({
      ...request,
      baseURL: serverUrl,
      data: isUpload ? await buildFormData(body, device.files) : body,
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        // Without it axios labels the form as URL-encoded, which Android's HTTP client rejects.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
        'Accept-Language': language,
      },
      paramsSerializer: { indexes: null },
      timeout,
      transitional: { clarifyTimeoutError: true },
      signal,
    });
    if (!readState().connectivity.isServerReachable) dispatch(setServerReachable(true));
    return { data: response.data };
  } catch (cause) {
    const error = toApiError(cause, language, device.clock.getTime() >= deadline);
    if (error.code === 'offline') dispatch(setServerReachable(false));
    if (error.status === 401 && token) dispatch(reportRejectedToken(token));
    return { error };
  }
};
