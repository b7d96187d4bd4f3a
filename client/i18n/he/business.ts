import type { business as en } from '../en/business';
import type { Translation } from '../translation';

export const business: Translation<typeof en> = {};
