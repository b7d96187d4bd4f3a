import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/app/appointment/appointment-row';
import { Banner, EmptyState, ListCard, QueryView } from '@/components';
import {
  useListStaffAppointmentsQuery,
  type StaffAppointments,
} from '@/services/api/generated/api';

/** A deactivated member's earliest upcoming appointments. Later ones appear as these are handled. */
export function ReassignmentList({ staffId }: { staffId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useListStaffAppointmentsQuery({ id: staffId });

  function renderAppointments({ appointments, totalCount }: StaffAppointments): ReactNode {
    if (totalCount === 0)
      return <EmptyState isCompact icon="check-circle" title={t('staff.reassignment.empty')} />;
    return (
      <>
        <Banner
          tone="warning"
          icon="calendar"
          title={t('staff.reassignment.title', { count: totalCount })}
          message={t('staff.reassignment.message')}
        />
        <ListCard>
          {appointments.map((appointment) => (
            <AppointmentRow key={appointment.id} appointment={appointment} showDate />
          ))}
        </ListCard>
      </>
    );
  }

  return (
    <QueryView query={query} isCompact>
      {renderAppointments}
    </QueryView>
  );
}
