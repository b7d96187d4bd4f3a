import type { services as en } from '../en/services';
import type { Translation } from '../translation';

export const services: Translation<typeof en> = {};
