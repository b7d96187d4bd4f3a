import { api, type Appointment } from '@/services/api/generated/api';
import type { AppDispatch } from '@/store/create-store';

import { getWeekRange } from './use-calendar-week';

/** Resolves once the cached week shows the saved `appointment`, even if its refetch failed. */
export async function updateCachedAppointment(
  dispatch: AppDispatch,
  appointment: Appointment,
): Promise<void> {
  const range = getWeekRange(appointment.date);
  // The response to a request that began before the save would undo an earlier update.
  await dispatch(api.util.getRunningQueryThunk('getCalendar', range));
  dispatch(
    api.util.updateQueryData('getCalendar', range, ({ appointments }) => {
      const index = appointments.findIndex(({ id }) => id === appointment.id);
      if (index < 0) appointments.push(appointment);
      else if (appointments[index].version < appointment.version) appointments[index] = appointment;
    }),
  );
}
