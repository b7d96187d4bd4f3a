import type { today as en } from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof en> = {};
