import type { staff as en } from '../en/staff';
import type { Translation } from '../translation';

export const staff: Translation<typeof en> = {};
