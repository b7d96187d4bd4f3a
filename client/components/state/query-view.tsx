import type { ReactNode } from 'react';

import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

/** The part of a query hook's result that decides what to render. */
export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error or data. Data or an error stays until a refetch succeeds. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  isCompact,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  if (!query.error) return skeleton;
  return (
    <ErrorState
      error={query.error}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
      isCompact={isCompact}
    />
  );
}
