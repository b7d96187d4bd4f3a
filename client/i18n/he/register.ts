import type { register as en } from '../en/register';
import type { Translation } from '../translation';

export const register: Translation<typeof en> = {};
