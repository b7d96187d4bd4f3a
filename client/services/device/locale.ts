import type { Language } from '@kavua/common/language';

export type Direction = 'ltr' | 'rtl';

export interface Locale {
  /** The supported language that the device prefers. */
  language: Language;
  /** Sets the direction of native layout. A change restarts the app, so persist state first. */
  applyDirection: (direction: Direction) => Promise<void>;
}
