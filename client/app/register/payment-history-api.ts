import { api, type ListPaymentsApiArg, type PaymentPage } from '@/services/api/generated/api';
import { createPageRequest, cursorPagination, type Cursor } from '@/services/api/pagination';

export const { useListPaymentPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listPaymentPages: build.infiniteQuery<PaymentPage, ListPaymentsApiArg, Cursor>({
      query: ({ queryArg, pageParam }) => createPageRequest('/payments', pageParam, queryArg),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Payments'],
    }),
  }),
});
