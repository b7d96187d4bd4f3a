import type { clients as en } from '../en/clients';
import type { Translation } from '../translation';

export const clients: Translation<typeof en> = {};
