import type { ReactElement } from 'react';
import { Redirect } from 'wouter';

import { BookingFormPage } from '@/health-form/booking-form-page';
import { QueryFallback } from '@/layout/query-fallback';
import { TopBar } from '@/layout/top-bar';

import { DraftSummary } from '../draft-summary';
import { useBooking } from '../use-booking';
import { useVerifiedClients } from '../use-verified-clients';
import { findRecipient } from './find-recipient';
import { useSubmission } from './use-submission';

export function HealthFormStep(): ReactElement {
  const { draft } = useBooking();
  const clientsQuery = useVerifiedClients();
  const clientName = findRecipient(clientsQuery.data ?? [], draft)?.name ?? draft.name.trim();
  const submitDraft = useSubmission(clientName);

  if (!clientsQuery.data) return <QueryFallback query={clientsQuery} />;
  if (!clientName) return <Redirect to="/review" replace />;
  return (
    <BookingFormPage
      header={<TopBar backPath="/review" progress={0.85} />}
      aside={<DraftSummary />}
      signerName={clientName}
      onSubmit={submitDraft}
    />
  );
}
