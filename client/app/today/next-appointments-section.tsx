import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/app/appointment/appointment-row';
import { EmptyState, ListCard, SectionHeader } from '@/components';
import { useOpenRoute } from '@/hooks';
import type { TodaySummary } from '@/services/api/generated/api';

export function NextAppointmentsSection({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { date, appointmentCount, nextAppointments } = summary;

  return (
    <>
      <SectionHeader
        isLarge
        title={t('today.next.title')}
        action={{
          label: t('common.tabs.Calendar'),
          onPress: () => openRoute('Calendar', { date }),
        }}
      />
      <ListCard>
        {nextAppointments.map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {nextAppointments.length === 0 && (
          <EmptyState
            isCompact
            icon={appointmentCount === 0 ? 'calendar' : 'coffee'}
            title={t(appointmentCount === 0 ? 'today.next.none' : 'today.next.finished')}
            action={{
              label: t('appointment.form.newTitle'),
              onPress: () => openRoute('NewAppointment'),
            }}
          />
        )}
      </ListCard>
    </>
  );
}
