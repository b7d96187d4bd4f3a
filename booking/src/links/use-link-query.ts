import useSWR, { type SWRResponse } from 'swr';

import type { ApiError } from '@/api/api-error';

/** Staff confirm a deposit, and other clients take an offered slot, while the page is open. */
const pollIntervalMs = 10_000;

/** Loads a link's object, and polls it while `shouldPoll(data)` returns true. */
export function useLinkQuery<Data>(
  token: string,
  getData: (token: string) => Promise<Data>,
  shouldPoll: (data: Data) => boolean,
): SWRResponse<Data, ApiError> {
  return useSWR(['linked-object', token], () => getData(token), {
    refreshInterval: (data?: Data) => (data && shouldPoll(data) ? pollIntervalMs : 0),
    // SWR suspends polling after a failed request, until a retry succeeds.
    shouldRetryOnError: ({ code }: ApiError) => code !== 'not_found' && code !== 'link_expired',
  });
}
