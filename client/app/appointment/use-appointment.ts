import type { QueryState } from '@/components';
import { isApiError } from '@/services/api/api-error';
import { api, useGetAppointmentQuery, type Appointment } from '@/services/api/generated/api';
import type { RootState } from '@/store/create-store';
import { useAppSelector } from '@/store/hooks';

function selectCalendarAppointment(state: RootState, id: string): Appointment | undefined {
  return api.util
    .selectCachedArgsForQuery(state, 'getCalendar')
    .flatMap((range) => api.endpoints.getCalendar.select(range)(state).data?.appointments ?? [])
    .find((appointment) => appointment.id === id);
}

/** Queries an appointment. Until the server responds, and so offline, it uses the calendar's copy. */
export function useAppointment(id: string): QueryState<Appointment> {
  const query = useGetAppointmentQuery({ id });
  const hasResponse = query.currentData || (isApiError(query.error) && query.error.status !== 0);
  const calendarCopy = useAppSelector((state) =>
    hasResponse ? undefined : selectCalendarAppointment(state, id),
  );
  return { ...query, currentData: query.currentData ?? calendarCopy };
}
