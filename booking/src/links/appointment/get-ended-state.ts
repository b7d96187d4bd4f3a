import type { CancellationReason, ManagedAppointment } from '@/api/generated/schema';

export type EndedState = CancellationReason | 'no_show' | 'past';

/** Returns the appointment's terminal state, or undefined while it is upcoming. */
export function getEndedState({
  status,
  cancellationReason,
  isPast,
}: ManagedAppointment): EndedState | undefined {
  if (status === 'cancelled') return cancellationReason ?? 'client';
  if (status === 'no_show') return status;
  return isPast || status === 'completed' ? 'past' : undefined;
}
