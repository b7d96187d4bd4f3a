import type { FlowRoutes } from '@/navigation/flow-routes';

export type AppointmentParamList = {
  NewAppointment:
    | {
        date?: string;
        startMinute?: number;
        staffId?: string;
        clientId?: string;
        rebookAppointmentId?: string;
      }
    | undefined;
  EditAppointment: { appointmentId: string };
  AppointmentSheet: { appointmentId: string };
};

export const appointmentRoutes: FlowRoutes = {
  screens: [],
};
