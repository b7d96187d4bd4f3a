import { AxiosError, type AxiosResponse } from 'axios';
import i18next from 'i18next';
import { beforeAll, expect, test } from 'vitest';

import { common } from '../i18n/en/initial';
import { toApiError } from './send-request';

function createResponseError(data: unknown): AxiosError {
  return new AxiosError('', 'ERR_BAD_RESPONSE', undefined, undefined, { data } as AxiosResponse);
}

beforeAll(async () => {
  await i18next.init({ lng: 'en', resources: { en: { translation: { common } } } });
});

test('keeps the code and the field errors of the server’s error body', () => {
  const body = { code: 'invalid_input', message: 'Invalid', fields: { phone: 'Too short' } };

  expect(toApiError(createResponseError(body))).toMatchObject(body);
});

test('maps a proxy’s HTML error body to the generic message', () => {
  expect(toApiError(createResponseError('<h1>Bad Gateway</h1>')).message).toBe(
    common.errors.unexpected,
  );
});

test('distinguishes a timeout from a network error', () => {
  expect(toApiError(new AxiosError('', AxiosError.ETIMEDOUT)).message).toBe(common.errors.timeout);
  expect(toApiError(new AxiosError('', AxiosError.ERR_NETWORK)).message).toBe(
    common.errors.offline,
  );
});
