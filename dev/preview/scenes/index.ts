import type { Scene } from '../screenshots/scene';
import { accountScenes } from './account-scenes';
import { appointmentScenes } from './appointment-scenes';
import { assistantScenes } from './assistant-scenes';
import { authScenes } from './auth-scenes';
import { businessScenes } from './business-scenes';
import { calendarScenes } from './calendar-scenes';
import { clientDataScenes } from './client-data-scenes';
import { clientsScenes } from './clients-scenes';
import { formsScenes } from './forms-scenes';
import { messagesScenes } from './messages-scenes';
import { moreScenes } from './more-scenes';
import { photosScenes } from './photos-scenes';
import { productsScenes } from './products-scenes';
import { registerScenes } from './register-scenes';
import { reportsScenes } from './reports-scenes';
import { servicesScenes } from './services-scenes';
import { setupScenes } from './setup-scenes';
import { staffScenes } from './staff-scenes';
import { timeOffScenes } from './time-off-scenes';
import { todayScenes } from './today-scenes';
import { waitlistScenes } from './waitlist-scenes';

export const scenesByFlow: Record<string, Scene[]> = {
  account: accountScenes,
  appointment: appointmentScenes,
  assistant: assistantScenes,
  auth: authScenes,
  business: businessScenes,
  calendar: calendarScenes,
  'client-data': clientDataScenes,
  clients: clientsScenes,
  forms: formsScenes,
  messages: messagesScenes,
  more: moreScenes,
  photos: photosScenes,
  products: productsScenes,
  register: registerScenes,
  reports: reportsScenes,
  services: servicesScenes,
  setup: setupScenes,
  staff: staffScenes,
  'time-off': timeOffScenes,
  today: todayScenes,
  waitlist: waitlistScenes,
};
