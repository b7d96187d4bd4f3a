import { joinDetails } from '@kavua/common/join-details';
import type { ReactElement } from 'react';
import { Scissors } from 'react-feather';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import { Button } from '@/components/button';
import { CallButton } from '@/components/call-button';
import { EmptyState } from '@/components/empty-state';
import { Notice } from '@/components/notice';
import { useFormatDuration } from '@/hooks/use-format-duration';
import { ActionRow, Page } from '@/layout/page';

import { formatQuotePrice } from '../format-quote-price';
import { formatServiceNames, getQuote } from '../selection';
import { SelectionCard } from '../selection-card';
import { useBooking } from '../use-booking';
import { BusinessHeader } from './business-header';
import { BusinessInfo } from './business-info';
import { RebookingCard } from './rebooking-card';
import { ServiceList } from './service-list';

export function ServicesStep(): ReactElement {
  const { t } = useTranslation();
  const { business, selection, draft, hasRemovedService } = useBooking();

  if (business.services.length === 0) {
    return (
      <Page header={<BusinessHeader />}>
        <EmptyState
          icon={Scissors}
          heading={<h2>{t('services.empty.title')}</h2>}
          message={t('services.empty.message')}
        >
          <CallButton />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page
      header={<BusinessHeader />}
      aside={<SelectionCard selection={selection} />}
      actions={<SelectionActions />}
    >
      {hasRemovedService && (
        <Notice tone="warning" role="alert">
          {t('services.removed')}
        </Notice>
      )}
      {draft.verification && <RebookingCard />}
      <ServiceList />
      {!draft.verification && <RebookingCard />}
      <BusinessInfo />
    </Page>
  );
}

function SelectionActions(): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useFormatDuration();
  const { selection, draft, updateDraft } = useBooking();
  const [, navigate] = useLocation();
  const quote = getQuote(selection);
  const isEmpty = selection.length === 0;
  const subtitle = joinDetails(
    formatDuration(quote.durationMinutes),
    formatServiceNames(selection),
  );

  function confirmServices(): void {
    // Stores the items without any service that was removed.
    updateDraft({ items: draft.items });
    navigate('/time');
  }

  return (
    <ActionRow
      title={isEmpty ? undefined : formatQuotePrice(quote)}
      subtitle={isEmpty ? t('services.chooseHint') : subtitle}
    >
      <Button disabled={isEmpty} onClick={confirmServices}>
        {t('services.chooseTime')}
      </Button>
    </ActionRow>
  );
}
