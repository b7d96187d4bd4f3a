import { t } from 'i18next';

import type { ErrorBody } from './generated/schema';

/** A failed request. `code` is the server's, or `offline`, `timeout` or `unexpected`. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields: NonNullable<ErrorBody['fields']>;

  constructor({ code, message, fields = {} }: ErrorBody) {
    super(message);
    this.code = code;
    this.fields = fields;
  }
}

export function createClientError(code: 'offline' | 'timeout' | 'unexpected'): ApiError {
  return new ApiError({ code, message: t(`common.errors.${code}`) });
}
