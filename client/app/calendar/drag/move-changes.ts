import { shiftDate, type LocalDateTime } from '@kavua/common/local-date';
import type { AppointmentItemInput } from '@/services/api/generated/api';

import { minutesPerDay } from '../layout/segments';
import { getMovedStaffId, type GridPosition } from './hit-testing';
import type { Drag } from './use-drag-to-move';

export type Move = Required<Drag>;

export function getStartDateTime({ date, startMinute }: GridPosition): LocalDateTime {
  const dayOffset = Math.floor(startMinute / minutesPerDay);
  return { date: shiftDate(date, dayOffset), minute: startMinute - dayOffset * minutesPerDay };
}

/** Returns every item of the appointment with its staff member after the move. */
export function listMovedItems({ appointment, origin, target }: Move): AppointmentItemInput[] {
  return appointment.items.map(({ serviceId, staffId, durationMinutes }) => ({
    serviceId,
    durationMinutes,
    staffId: getMovedStaffId(staffId, origin, target),
  }));
}
