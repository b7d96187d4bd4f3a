import { accountRoutes } from '@/app/account/account-routes';
import { appointmentRoutes } from '@/app/appointment/appointment-routes';
import { assistantRoutes } from '@/app/assistant/assistant-routes';
import { businessRoutes } from '@/app/business/business-routes';
import { calendarRoutes } from '@/app/calendar/calendar-routes';
import { clientDataRoutes } from '@/app/client-data/client-data-routes';
import { clientsRoutes } from '@/app/clients/clients-routes';
import { formsRoutes } from '@/app/forms/forms-routes';
import { messagesRoutes } from '@/app/messages/messages-routes';
import { moreRoutes } from '@/app/more/more-routes';
import { photosRoutes } from '@/app/photos/photos-routes';
import { productsRoutes } from '@/app/products/products-routes';
import { registerRoutes } from '@/app/register/register-routes';
import { reportsRoutes } from '@/app/reports/reports-routes';
import { servicesRoutes } from '@/app/services/services-routes';
import { setupRoutes } from '@/app/setup/setup-routes';
import { staffRoutes } from '@/app/staff/staff-routes';
import { timeOffRoutes } from '@/app/time-off/time-off-routes';
import { todayRoutes } from '@/app/today/today-routes';
import { waitlistRoutes } from '@/app/waitlist/waitlist-routes';

// The flows with a tab come first, in the order of the tab bar.
const flows = [
  todayRoutes,
  calendarRoutes,
  clientsRoutes,
  registerRoutes,
  moreRoutes,
  accountRoutes,
  appointmentRoutes,
  assistantRoutes,
  businessRoutes,
  clientDataRoutes,
  formsRoutes,
  messagesRoutes,
  photosRoutes,
  productsRoutes,
  reportsRoutes,
  servicesRoutes,
  setupRoutes,
  staffRoutes,
  timeOffRoutes,
  waitlistRoutes,
];

export const screenEntries = flows.flatMap((flow) => flow.screens);
export const tabEntries = flows.flatMap((flow) => flow.tabs ?? []);
export const backgroundTasks = flows.flatMap((flow) => flow.backgroundTasks ?? []);
