import { en } from './en';
import { he } from './he';

export const resources = { en: { translation: en }, he: { translation: he } };
