import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { Form } from '@/components/form';
import { ErrorNotice } from '@/components/notice';
import { OptionRow } from '@/components/option-row';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { SectionFallback } from '@/layout/query-fallback';
import { TopBar } from '@/layout/top-bar';

import { DraftSummary } from '../draft-summary';
import { useBooking } from '../use-booking';
import { useVerifiedClients } from '../use-verified-clients';
import { BookingTerms } from './booking-terms';
import { findRecipient } from './find-recipient';
import { RecipientPicker } from './recipient-picker';
import { useSubmission } from './use-submission';

export function ReviewStep(): ReactElement {
  const { t } = useTranslation();
  const { business, selection, draft, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const formId = useId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const clientsQuery = useVerifiedClients();
  const clients = clientsQuery.data;
  const recipient = findRecipient(clients ?? [], draft);
  const clientName = recipient?.name ?? draft.name.trim();
  const submitDraft = useSubmission(clientName);
  const goal = draft.goal === 'waitlist' ? 'waitlist' : 'booking';
  const isFormRequired =
    goal === 'booking' &&
    !recipient?.hasCurrentForm &&
    selection.some(({ service }) => service.requiresHealthForm);

  const confirmDraft = useAction(async () => {
    setIsSubmitted(true);
    if (!clientName) return;
    if (isFormRequired) navigate('/health-form');
    else await submitDraft();
  });

  return (
    <Page
      header={<TopBar backPath="/details" progress={isFormRequired ? 0.72 : 0.85} />}
      aside={<DraftSummary />}
      actions={
        <>
          <ErrorNotice error={confirmDraft.error} />
          <WriteButton
            type="submit"
            form={formId}
            disabled={!clients}
            isPending={confirmDraft.isPending}
          >
            {t(isFormRequired ? 'common.continue' : `review.${goal}.action`)}
          </WriteButton>
        </>
      }
    >
      <PageTitle>{t(`review.${goal}.title`)}</PageTitle>
      <div className="narrow-only">
        <DraftSummary />
      </div>
      {clients ? (
        <Form id={formId} onSubmit={confirmDraft.run}>
          <RecipientPicker clients={clients} recipient={recipient} isSubmitted={isSubmitted} />
          {!recipient?.marketingOptIn && (
            <OptionRow
              type="checkbox"
              checked={draft.marketingOptIn}
              onChange={(event) => updateDraft({ marketingOptIn: event.target.checked })}
            >
              {t('review.marketingOptIn', { business: business.profile.name })}
            </OptionRow>
          )}
        </Form>
      ) : (
        <SectionFallback query={clientsQuery} />
      )}
      {goal === 'booking' && <BookingTerms />}
    </Page>
  );
}
