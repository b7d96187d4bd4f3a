import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/app/appointment/appointment-row';
import { useCalendarWeek } from '@/app/calendar/use-calendar-week';
import { Banner, ListCard, ListRow } from '@/components';
import type { Appointment, TimeOff, TimeOffResult } from '@/services/api/generated/api';

function overlapsTimeOff(appointment: Appointment, timeOff: TimeOff): boolean {
  return (
    Date.parse(appointment.startsAt) < Date.parse(timeOff.endsAt) &&
    Date.parse(appointment.endsAt) > Date.parse(timeOff.startsAt) &&
    appointment.items.some((item) => item.staffId === (timeOff.staffId ?? item.staffId))
  );
}

/** Follows the calendar, so that the row is checked off once its appointment is out of the way. */
function OverlapRow(props: { appointment: Appointment; timeOff: TimeOff }): ReactNode {
  const { id, date, clientName } = props.appointment;
  const { t } = useTranslation();
  const appointments = useCalendarWeek(date).currentData?.appointments ?? [props.appointment];
  const appointment = appointments.find((each) => each.id === id);

  if (appointment && overlapsTimeOff(appointment, props.timeOff)) {
    return <AppointmentRow appointment={appointment} showDate />;
  }
  const subtitle = t('timeOff.overlap.resolved');
  return <ListRow icon="check" tone="success" title={clientName} subtitle={subtitle} />;
}

export function OverlappingAppointments(result: TimeOffResult): ReactNode {
  const { timeOff, overlappingAppointments } = result;
  const { t } = useTranslation();

  return (
    <>
      <Banner
        tone="warning"
        icon="alert-triangle"
        title={t('timeOff.overlap.count', { count: overlappingAppointments.length })}
        message={t('timeOff.overlap.hint')}
      />
      <ListCard>
        {overlappingAppointments.map((appointment) => (
          <OverlapRow key={appointment.id} appointment={appointment} timeOff={timeOff} />
        ))}
      </ListCard>
    </>
  );
}
