import { toLocalDateTime } from '@kavua/common/local-date';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import type { Instant } from '@/api/generated/schema';
import { listRescheduleDates, listRescheduleSlots, rescheduleAppointment } from '@/api/link-api';
import { SlotPicker } from '@/availability/slot-picker';
import { useAvailability } from '@/availability/use-availability';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { useFormatters } from '@/hooks/use-formatters';
import { useProfile } from '@/hooks/use-profile';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { TopBar } from '@/layout/top-bar';

import type { AppointmentLinkProps } from '../link-props';
import { ManagedAppointmentCard } from './managed-appointment-card';

export function ReschedulePage({
  token,
  appointment,
  onChange,
  onRefresh,
}: AppointmentLinkProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { timeZone } = useProfile();
  const [, navigate] = useLocation();
  const [date, setDate] = useState(() => toLocalDateTime(appointment.startsAt, timeZone).date);
  const [chosenStartsAt, setChosenStartsAt] = useState<Instant>();
  const availability = useAvailability(
    {
      cacheKey: [token, appointment.startsAt],
      listDates: ({ from, to }) => listRescheduleDates(token, from, to),
      async listSlots(slotDate) {
        const slots = await listRescheduleSlots(token, slotDate);
        return slots.filter(
          ({ startsAt }) => Date.parse(startsAt) !== Date.parse(appointment.startsAt),
        );
      },
    },
    date,
  );
  const slot = availability.slots?.find(({ startsAt }) => startsAt === chosenStartsAt);

  const move = useAction(
    async (startsAt: Instant) => {
      await rescheduleAppointment(token, { startsAt }).then(onChange);
      navigate('/moved', { replace: true });
    },
    () => Promise.all([availability.refresh(), onRefresh()]),
  );

  return (
    <Page
      header={<TopBar backPath="/" />}
      aside={<ManagedAppointmentCard appointment={appointment} />}
      actions={
        <>
          <ErrorNotice error={move.error} />
          <WriteButton
            disabled={!slot}
            isPending={move.isPending}
            onClick={() => slot && move.run(slot.startsAt)}
          >
            {slot
              ? t('reschedule.action', { time: formatInstant(slot.startsAt) })
              : t('time.chooseHint')}
          </WriteButton>
        </>
      }
    >
      <PageTitle>{t('reschedule.title')}</PageTitle>
      <p className="secondary">
        {t('reschedule.intro', { time: formatInstant(appointment.startsAt) })}
      </p>
      <SlotPicker
        availability={availability}
        selectedSlot={slot}
        onSelectDate={setDate}
        onSelectSlot={({ startsAt }) => {
          move.clearError();
          setChosenStartsAt(startsAt);
        }}
      />
    </Page>
  );
}
