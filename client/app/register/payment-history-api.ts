import { api, type ListPaymentsApiArg, type PaymentPage } from '@/services/api/generated/api';

/** `listPayments` as one cache entry that grows by a page at a time. */
export const { useListPaymentPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentPages: build.infiniteQuery<PaymentPage, ListPaymentsApiArg, { cursor?: string }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : undefined),
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/payments',
        params: { ...queryArg, ...pageParam },
      }),
      providesTags: ['Payments'],
    }),
  }),
});
