import type { ApiRequest } from './base-query';

interface Page {
  nextCursor?: string;
}

/** The `nextCursor` of the previous page, or null for the first page. */
export type Cursor = string | null;

/** The `infiniteQueryOptions` of a paginated list. */
export const cursorPagination = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page): Cursor => lastPage.nextCursor ?? null,
};

export function createPageRequest(url: string, cursor: Cursor, params?: object): ApiRequest {
  return { url, params: { ...params, cursor } };
}
