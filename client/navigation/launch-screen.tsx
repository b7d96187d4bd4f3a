import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BrandMark,
  Button,
  Column,
  ErrorState,
  Screen,
  Spinner,
  type QueryState,
} from '@/components';
import { useSignOut } from '@/hooks';

/** Continues the splash screen while the session or the business loads, or shows why it failed. */
export function LaunchScreen({ query }: { query: QueryState<unknown> }): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen header="none" hasOfflineBanner={false}>
      {query.error ? (
        <>
          <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
          <Button variant="link" label={t('common.signOut')} onPress={signOut} />
        </>
      ) : (
        <Column isFlexible align="center" justify="center" gap={24}>
          <BrandMark size={96} />
          <Spinner />
        </Column>
      )}
    </Screen>
  );
}
