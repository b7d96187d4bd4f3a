import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type QueryState } from '@/components';
import { useIsOffline } from '@/hooks';

interface SectionErrorProps {
  message: string;
  queries: QueryState<unknown>[];
}

/** Reports failed queries of a section that is hidden when empty. Offline, the screen's banner does. */
export function SectionError({ message, queries }: SectionErrorProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const failedQueries = queries.filter((query) => query.error);
  if (isOffline || failedQueries.length === 0) return null;

  const refetchQueries = (): void => failedQueries.forEach((query) => query.refetch());
  const isLoading = failedQueries.some((query) => query.isFetching);
  return (
    <Banner
      tone="danger"
      message={message}
      action={{ label: t('common.retry'), isLoading, onPress: refetchQueries }}
    />
  );
}
