import type { forms as en } from '../en/forms';
import type { Translation } from '../translation';

export const forms: Translation<typeof en> = {};
