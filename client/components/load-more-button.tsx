import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';

interface PaginatedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Fetches the next page of an infinite query. Renders nothing after the last page. */
export function LoadMoreButton({ query }: { query: PaginatedQuery }): ReactNode {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="link"
      label={t('clients.showMore')}
      requiresConnection
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
