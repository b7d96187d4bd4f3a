import { account } from './account';
import { appointment } from './appointment';
import { assistant } from './assistant';
import { auth } from './auth';
import { business } from './business';
import { calendar } from './calendar';
import { clientData } from './client-data';
import { clients } from './clients';
import { common } from './common';
import { forms } from './forms';
import { messages } from './messages';
import { more } from './more';
import { photos } from './photos';
import { products } from './products';
import { register } from './register';
import { reports } from './reports';
import { services } from './services';
import { setup } from './setup';
import { staff } from './staff';
import { timeOff } from './time-off';
import { today } from './today';
import { waitlist } from './waitlist';

export const he = {
  account,
  appointment,
  assistant,
  auth,
  business,
  calendar,
  clientData,
  clients,
  common,
  forms,
  messages,
  more,
  photos,
  products,
  register,
  reports,
  services,
  setup,
  staff,
  timeOff,
  today,
  waitlist,
};
