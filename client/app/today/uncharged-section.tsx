import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@kavua/common/local-date';
import { AppointmentRow } from '@/app/appointment/appointment-row';
import { useCalendarWeek } from '@/app/calendar/use-calendar-week';
import { ListCard, SectionHeader } from '@/components';
import { useHasPermission, useNow } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

function isDueForCharge({ status, endsAt }: Appointment, now: number): boolean {
  if (status === 'arrived') return true;
  return (status === 'booked' || status === 'confirmed') && Date.parse(endsAt) <= now;
}

/** Lists the uncharged appointments of `date` that are marked as arrived or have ended. */
export function UnchargedSection({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const canCharge = useHasPermission('register');
  const appointments = useCalendarWeek(date).currentData?.appointments.filter(
    (appointment) => appointment.date === date && isDueForCharge(appointment, now),
  );
  if (!canCharge || !appointments?.length) return null;

  return (
    <>
      <SectionHeader isLarge title={t('today.uncharged')} />
      <ListCard>
        {appointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
      </ListCard>
    </>
  );
}
