import {
  api,
  type ClientPage,
  type HistoryPage,
  type PhotoPage,
  type SignedFormPage,
  type TreatmentNotePage,
} from '@/services/api/generated/api';
import { createPageRequest, cursorPagination, type Cursor } from '@/services/api/pagination';

// The argument of each list of a client's file is the client's ID.
export const {
  useListHistoryPagesInfiniteQuery,
  useListNotePagesInfiniteQuery,
  useListPhotoPagesInfiniteQuery,
  useListSignedFormPagesInfiniteQuery,
  useListDeletedClientPagesInfiniteQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listHistoryPages: build.infiniteQuery<HistoryPage, string, Cursor>({
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/clients/${queryArg}/history`, pageParam),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Clients', 'Appointments', 'Payments'],
    }),
    listNotePages: build.infiniteQuery<TreatmentNotePage, string, Cursor>({
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/clients/${queryArg}/notes`, pageParam),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Clients'],
    }),
    listPhotoPages: build.infiniteQuery<PhotoPage, string, Cursor>({
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/clients/${queryArg}/photos`, pageParam),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Clients'],
    }),
    listSignedFormPages: build.infiniteQuery<SignedFormPage, string, Cursor>({
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/clients/${queryArg}/forms`, pageParam),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Clients'],
    }),
    listDeletedClientPages: build.infiniteQuery<ClientPage, void, Cursor>({
      query: ({ pageParam }) => createPageRequest('/deleted-clients', pageParam),
      infiniteQueryOptions: cursorPagination,
      providesTags: ['Clients'],
    }),
  }),
});
