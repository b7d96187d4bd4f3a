import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';

import { getPublicForm } from '@/api/booking-api';
import { useProfile } from '@/hooks/use-profile';
import { Page } from '@/layout/page';
import { SectionFallback } from '@/layout/query-fallback';

import { HealthFormPage, type HealthFormPageProps } from './health-form-page';

type BookingFormPageProps = Omit<HealthFormPageProps, 'form' | 'submitLabel' | 'onRefresh'>;

/** The business's current form, as the last step of a booking or of accepting an offer. */
export function BookingFormPage(props: BookingFormPageProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { slug } = useProfile();
  const formQuery = useSWR(['form', slug, i18n.language], () => getPublicForm(slug), {
    keepPreviousData: true,
  });

  if (!formQuery.data) {
    return (
      <Page header={props.header} aside={props.aside}>
        <SectionFallback query={formQuery} />
      </Page>
    );
  }
  return (
    <HealthFormPage
      {...props}
      form={formQuery.data}
      submitLabel={t('form.signAndBook')}
      onRefresh={() => formQuery.mutate()}
    />
  );
}
