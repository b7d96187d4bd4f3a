import type { ReactElement } from 'react';
import { BellOff, Check } from 'react-feather';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';

import { getMarketingConsent, optOutOfMarketing } from '@/api/link-api';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { useProfile } from '@/hooks/use-profile';
import { QueryFallback } from '@/layout/query-fallback';
import { StatusPage } from '@/layout/status-page';

import type { LinkProps } from './link-props';

export function OptOutLink({ token }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const { name } = useProfile();
  const query = useSWR(['consent', token], () => getMarketingConsent(token));
  const optOut = useAction(() => query.mutate(optOutOfMarketing(token), { revalidate: false }));

  if (!query.data) return <QueryFallback query={query} />;
  const message = t('optOut.message', { business: name });
  if (!query.data.marketingOptIn)
    return (
      <StatusPage icon={Check} tone="success" title={t('optOut.doneTitle')} message={message} />
    );
  return (
    <StatusPage
      icon={BellOff}
      title={t('optOut.title')}
      message={message}
      actions={
        <>
          <ErrorNotice error={optOut.error} />
          <WriteButton isPending={optOut.isPending} onClick={() => optOut.run()}>
            {t('optOut.action')}
          </WriteButton>
        </>
      }
    />
  );
}
