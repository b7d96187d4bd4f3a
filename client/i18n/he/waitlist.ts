import type { waitlist as en } from '../en/waitlist';
import type { Translation } from '../translation';

export const waitlist: Translation<typeof en> = {};
