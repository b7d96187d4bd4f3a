import { createClientError } from './api-error';
import type * as bookingApi from './booking-api';

/** Keeps the HTTP client out of the first load, which renders from the data in the HTML. */
export function loadBookingApi(): Promise<typeof bookingApi> {
  return import('./booking-api').catch(() => {
    throw createClientError('offline');
  });
}
