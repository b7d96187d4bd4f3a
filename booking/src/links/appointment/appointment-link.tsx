import type { ReactElement } from 'react';
import { useLocation } from 'wouter';

import { getManagedAppointment } from '@/api/link-api';
import { QueryFallback } from '@/layout/query-fallback';

import { DepositPage } from '../deposit/deposit-page';
import type { AppointmentLinkProps, LinkProps } from '../link-props';
import { useLinkQuery } from '../use-link-query';
import { EndedAppointmentPage } from './ended-appointment-page';
import { getEndedState } from './get-ended-state';
import { ReschedulePage } from './reschedule-page';
import { UpcomingAppointmentPage } from './upcoming-appointment-page';

export function AppointmentLink({ token }: LinkProps): ReactElement {
  const [path] = useLocation();
  const query = useLinkQuery(token, getManagedAppointment, ({ status }) => status === 'requested');
  const appointment = query.data;
  if (!appointment) return <QueryFallback query={query} />;

  const endedState = getEndedState(appointment);
  const props: AppointmentLinkProps = {
    token,
    appointment,
    onChange: (changedAppointment) => query.mutate(changedAppointment, { revalidate: false }),
    onRefresh: () => query.mutate(),
  };
  if (endedState) return <EndedAppointmentPage appointment={appointment} state={endedState} />;
  if (path === '/reschedule' && appointment.canReschedule) return <ReschedulePage {...props} />;
  if (appointment.status === 'requested') return <DepositPage {...props} />;
  return <UpcomingAppointmentPage {...props} />;
}
