import type { FlowRoutes } from '@/navigation/flow-routes';

import { AppointmentSheetScreen } from './appointment-sheet-screen';
import { EditAppointmentScreen } from './edit-appointment-screen';
import { NewAppointmentScreen } from './new-appointment-screen';

export type AppointmentParamList = {
  NewAppointment:
    | {
        date?: string;
        startMinute?: number;
        staffId?: string;
        clientId?: string;
        /** Replaces the client's usual services. */
        serviceId?: string;
        rebookAppointmentId?: string;
      }
    | undefined;
  EditAppointment: { appointmentId: string };
  AppointmentSheet: { appointmentId: string };
};

export const appointmentRoutes: FlowRoutes = {
  screens: [
    { name: 'NewAppointment', component: NewAppointmentScreen, presentation: 'modal' },
    { name: 'EditAppointment', component: EditAppointmentScreen, presentation: 'modal' },
    { name: 'AppointmentSheet', component: AppointmentSheetScreen, presentation: 'sheet' },
  ],
};
