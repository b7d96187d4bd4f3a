import type { clientData as en } from '../en/client-data';
import type { Translation } from '../translation';

export const clientData: Translation<typeof en> = {};
