import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate, WaitlistRequest } from '@/api/generated/schema';
import { clampDate, splitDateRange } from '@/availability/date-ranges';
import { useBookableRange } from '@/availability/use-bookable-range';
import { RouteButton } from '@/components/button';
import { SelectField } from '@/components/fields';
import { useFormatters } from '@/hooks/use-formatters';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { TopBar } from '@/layout/top-bar';

import { DraftSummary } from '../draft-summary';
import { useBooking } from '../use-booking';
import styles from './waitlist-step.module.css';

export function WaitlistStep(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { selection, draft, updateDraft } = useBooking();
  const bookableRange = useBookableRange();
  if (!draft.waitlistRequest) return null;
  const request = draft.waitlistRequest;

  function updateRequest(changes?: Partial<WaitlistRequest>): void {
    const changedRequest = { ...request, ...changes };
    const dateTo = clampDate(changedRequest.dateTo, {
      ...bookableRange,
      from: changedRequest.dateFrom,
    });
    updateDraft({ waitlistRequest: { ...changedRequest, dateTo } });
  }

  function listDateOptions(from: LocalDate): { value: LocalDate; label: string }[] {
    const days = splitDateRange({ ...bookableRange, from }, 1);
    return days.map((day) => ({ value: day.from, label: formatDate(day.from) }));
  }

  return (
    <Page
      header={<TopBar backPath="/time" progress={0.42} />}
      aside={<DraftSummary />}
      actions={
        <RouteButton href={draft.verification ? '/review' : '/details'}>
          {t('common.continue')}
        </RouteButton>
      }
    >
      <PageTitle>{t('waitlist.join')}</PageTitle>
      <p className="secondary">{t('waitlist.intro')}</p>
      {selection.length > 1 && (
        <SelectField
          label={t('waitlist.service')}
          options={selection.map(({ service }) => ({ value: service.id, label: service.name }))}
          value={request.serviceId}
          onChange={(serviceId) =>
            updateRequest(draft.items.find((item) => item.serviceId === serviceId))
          }
        />
      )}
      <div className={styles.dates}>
        <SelectField
          label={t('waitlist.from')}
          options={listDateOptions(bookableRange.from)}
          value={request.dateFrom}
          onChange={(dateFrom) => updateRequest({ dateFrom })}
        />
        <SelectField
          label={t('waitlist.to')}
          options={listDateOptions(request.dateFrom)}
          value={request.dateTo}
          onChange={(dateTo) => updateRequest({ dateTo })}
        />
      </div>
      <div className="narrow-only">
        <DraftSummary />
      </div>
    </Page>
  );
}
