import useSWR, { type SWRResponse } from 'swr';

import type { ApiError } from '@/api/api-error';

/** Staff confirm a deposit, and other clients take an offered slot, while the page is open. */
const pollIntervalMs = 10_000;

/** Loads a link's object, and polls it for as long as `isWaiting` is true of it. */
export function useLinkQuery<Data>(
  token: string,
  getData: (token: string) => Promise<Data>,
  isWaiting: (data: Data) => boolean,
): SWRResponse<Data, ApiError> {
  return useSWR(['linked-object', token], () => getData(token), {
    refreshInterval: (data?: Data) => (data && isWaiting(data) ? pollIntervalMs : 0),
  });
}
