import type { ReactElement } from 'react';

import type { ApiError } from '@/api/api-error';
import { LoadError } from '@/components/empty-state';
import { Skeleton } from '@/components/skeleton';

import { ErrorPage } from './error-page';
import { LoadingPage } from './loading-page';

interface FallbackProps {
  /** An SWR query that has no data. */
  query: { error?: ApiError; mutate: () => Promise<unknown> };
}

/** The query's error or a skeleton, as the whole page. */
export function QueryFallback({ query }: FallbackProps): ReactElement {
  if (query.error) return <ErrorPage error={query.error} onRetry={() => query.mutate()} />;
  return <LoadingPage />;
}

/** The query's error or a skeleton, inside a page. */
export function SectionFallback({ query }: FallbackProps): ReactElement {
  if (query.error) return <LoadError error={query.error} onRetry={() => query.mutate()} />;
  return <Skeleton />;
}
