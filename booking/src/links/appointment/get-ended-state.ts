import type { CancellationReason, ManagedAppointment } from '@/api/generated/schema';

export type EndedState = CancellationReason | 'no_show' | 'past';

/** Returns why nothing more can be done with the appointment, or undefined while it is ahead. */
export function getEndedState({
  status,
  cancellationReason,
  isPast,
}: ManagedAppointment): EndedState | undefined {
  if (status === 'cancelled') return cancellationReason ?? 'client';
  if (status === 'no_show') return status;
  return isPast || status === 'completed' ? 'past' : undefined;
}
