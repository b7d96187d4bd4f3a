import type { ReactElement } from 'react';
import { Clock, Compass } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadError, type LoadErrorProps } from '@/components/empty-state';

import { Page } from './page';

/** Explains why a page did not load, and offers a retry if one could help. */
export function ErrorPage({ error, onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  const { code } = error;
  return (
    <Page>
      {code === 'not_found' || code === 'link_expired' ? (
        <EmptyState
          icon={code === 'not_found' ? Compass : Clock}
          heading={<h1>{t(`common.${code}.title`)}</h1>}
          message={t(`common.${code}.message`)}
        />
      ) : (
        <LoadError error={error} onRetry={onRetry} headingTag="h1" />
      )}
    </Page>
  );
}
