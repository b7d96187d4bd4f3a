import { useHasPermission, useMembership, useNow, useToday } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

// The shortest service's duration. Less than this is not worth freeing.
const minReleasableMs = 5 * 60_000;

interface AppointmentAccess {
  /** Whether the user can edit and cancel it. */
  canEdit: boolean;
  canMarkNoShow: boolean;
  /** Whether the user could free its remaining time if it is a no-show. */
  canReleaseTime: boolean;
}

export function useAppointmentAccess(appointment: Appointment): AppointmentAccess {
  const now = useNow();
  const today = useToday();
  const { staffId } = useMembership();
  const { items, date, startsAt, endsAt, isEditable, allowedStatuses } = appointment;
  const ownsAllItems =
    useHasPermission('calendar.all') || items.every((item) => item.staffId === staffId);
  const remainingMs = Date.parse(endsAt) - Math.max(now, Date.parse(startsAt));

  return {
    canEdit: ownsAllItems && isEditable,
    canMarkNoShow: allowedStatuses.includes('no_show') && date <= today,
    canReleaseTime: ownsAllItems && remainingMs >= minReleasableMs,
  };
}
