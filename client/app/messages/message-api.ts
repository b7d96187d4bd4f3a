import { api, type ListMessagesApiArg, type MessagePage } from '@/services/api/generated/api';
import { createPageRequest, cursorPagination, type Cursor } from '@/services/api/pagination';

export const { useListMessagePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listMessagePages: build.infiniteQuery<MessagePage, Pick<ListMessagesApiArg, 'status'>, Cursor>({
      query: ({ queryArg, pageParam }) => createPageRequest('/messages', pageParam, queryArg),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Messages', 'Clients'],
    }),
  }),
});
