import type { calendar as en } from '../en/calendar';
import type { Translation } from '../translation';

export const calendar: Translation<typeof en> = {};
