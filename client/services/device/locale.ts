import type { Language } from '@kavua/common/language';

export type Direction = 'ltr' | 'rtl';

export interface Locale {
  /** The supported language that the device prefers. */
  language: Language;
  /** Sets the direction of native layout. A change restarts the app, so persist state first. */
  applyDirection: (direction: Direction) => Promise<void>;
}

// Android reports Hebrew by its legacy code, `iw`, in some APIs and versions.
const languagesByCode: Partial<Record<string, Language>> = { en: 'en', he: 'he', iw: 'he' };

/** Returns the supported language of a locale such as `he-IL`, if it has one. */
export function parseLanguage(locale: string): Language | undefined {
  return languagesByCode[locale.split('-')[0]];
}
