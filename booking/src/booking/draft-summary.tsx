import type { ReactNode } from 'react';
import { Bell } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { AppointmentCard } from '@/components/appointment-card';
import { useFormatters } from '@/hooks/use-formatters';

import { resolveSelection, summarizeSlot } from './selection';
import { SelectionCard } from './selection-card';
import { useBooking } from './use-booking';

/** The appointment or the waitlist entry that the draft would create. */
export function DraftSummary(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { business, selection, draft } = useBooking();
  const { goal, slot, waitlistRequest } = draft;

  if (goal === 'waitlist' && waitlistRequest) {
    return (
      <SelectionCard
        selection={resolveSelection(business, [waitlistRequest])}
        icon={Bell}
        title={formatDateRange({ from: waitlistRequest.dateFrom, to: waitlistRequest.dateTo })}
        subtitle={t('waitlist.title')}
      />
    );
  }
  if (!slot) return null;
  const { name, address } = business.profile;
  return (
    <AppointmentCard
      appointment={summarizeSlot(business, selection, slot)}
      subtitle={<bdi>{address || name}</bdi>}
    />
  );
}
