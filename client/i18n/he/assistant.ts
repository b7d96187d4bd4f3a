import type { assistant as en } from '../en/assistant';
import type { Translation } from '../translation';

export const assistant: Translation<typeof en> = {};
