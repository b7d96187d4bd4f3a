import type { photos as en } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof en> = {};
