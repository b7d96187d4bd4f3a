import { api, type Client, type ClientPage } from '@/services/api/generated/api';
import type { QueryState } from '@/components';

const pageSize = 1000;

export const clientDirectoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAllClients: build.query<Client[], void>({
      queryFn: async (_arg, _api, _options, sendRequest) => {
        const clients: Client[] = [];
        let cursor: string | undefined;
        do {
          const result = await sendRequest({
            url: '/clients',
            params: { cursor, limit: pageSize },
          });
          if (result.error) return { error: result.error };
          const page = result.data as ClientPage;
          clients.push(...page.clients);
          cursor = page.nextCursor;
        } while (cursor);
        return { data: clients };
      },
      // Not `Clients`, which every sale and deposit invalidates.
      providesTags: ['ClientDirectory'],
    }),
  }),
});

/** Returns every client that the user can access, in name order, so that search works offline. */
export function useClientDirectory(): QueryState<Client[]> {
  return clientDirectoryApi.useListAllClientsQuery();
}
