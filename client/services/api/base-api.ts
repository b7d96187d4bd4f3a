import { createApi } from '@reduxjs/toolkit/query/react';

import { sendRequest } from './base-query';

/** The API that `generated/api.ts` adds the contract's endpoints to. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  // The default delays every invalidation while any request, such as an upload, is pending.
  invalidationBehavior: 'immediately',
  endpoints: (build) => ({
    checkHealth: build.query<unknown, void>({
      query: () => ({ url: '/healthz' }),
      keepUnusedDataFor: 0,
    }),
  }),
});
