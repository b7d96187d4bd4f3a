import type { ManagedAppointment } from '@/api/generated/schema';

export interface LinkProps {
  token: string;
}

export interface AppointmentLinkProps extends LinkProps {
  appointment: ManagedAppointment;
  /** Shows the appointment that a write returned. */
  onChange: (appointment: ManagedAppointment) => Promise<unknown>;
  onRefresh: () => Promise<unknown>;
}
