import type { ReactElement } from 'react';
import { Check } from 'react-feather';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';

import { getLinkForm, signLinkForm } from '@/api/link-api';
import { Card } from '@/components/card';
import { ContactRows } from '@/components/contact-rows';
import { HealthFormPage } from '@/health-form/health-form-page';
import { QueryFallback } from '@/layout/query-fallback';
import { StatusPage } from '@/layout/status-page';

import type { LinkProps } from './link-props';

export function FormLink({ token }: LinkProps): ReactElement {
  const { t, i18n } = useTranslation();
  const query = useSWR(['link-form', token, i18n.language], () => getLinkForm(token), {
    keepPreviousData: true,
  });
  const linkForm = query.data;

  if (!linkForm) return <QueryFallback query={query} />;
  if (linkForm.isSigned) {
    return (
      <StatusPage
        icon={Check}
        tone="success"
        title={t('form.signed.title')}
        message={t('form.signed.message')}
      >
        <Card>
          <ContactRows />
        </Card>
      </StatusPage>
    );
  }
  return (
    <HealthFormPage
      form={linkForm.form}
      signerName={linkForm.clientName}
      submitLabel={t('form.signAndSend')}
      onSubmit={async (submission) => {
        await signLinkForm(token, submission);
        await query.mutate({ ...linkForm, isSigned: true });
      }}
      onRefresh={() => query.mutate()}
    />
  );
}
