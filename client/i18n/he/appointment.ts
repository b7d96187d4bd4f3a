import type { appointment as en } from '../en/appointment';
import type { Translation } from '../translation';

export const appointment: Translation<typeof en> = {};
