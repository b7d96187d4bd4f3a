import type { timeOff as en } from '../en/time-off';
import type { Translation } from '../translation';

export const timeOff: Translation<typeof en> = {};
