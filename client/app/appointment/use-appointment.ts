import { useCachedAppointment } from '@/app/calendar/use-cached-appointment';
import type { QueryState } from '@/components';
import { isApiError } from '@/services/api/api-error';
import { useGetAppointmentQuery, type Appointment } from '@/services/api/generated/api';

/**
 * Queries an appointment. Until the server responds, and so offline, it returns the calendar's copy,
 * whose `note` can be missing.
 */
export function useAppointment(id: string): QueryState<Appointment> {
  const query = useGetAppointmentQuery({ id });
  const cachedAppointment = useCachedAppointment(id);
  const hasResponse = query.currentData || (isApiError(query.error) && query.error.status !== 0);
  return hasResponse ? query : { ...query, currentData: cachedAppointment };
}
