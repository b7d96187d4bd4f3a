import { api, type Appointment } from '@/services/api/generated/api';
import { useAppSelector } from '@/store/hooks';

/**
 * Returns the appointment from a cached calendar week, to show it at once and offline. Its `note`
 * is empty if the week came from storage, so never fill a form from it.
 */
export function useCachedAppointment(appointmentId: string): Appointment | undefined {
  return useAppSelector((state) =>
    api.util
      .selectCachedArgsForQuery(state, 'getCalendar')
      .flatMap((range) => api.endpoints.getCalendar.select(range)(state).data?.appointments ?? [])
      .find((appointment) => appointment.id === appointmentId),
  );
}
