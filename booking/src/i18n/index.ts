import { languages, type Language } from '@kavua/common/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import type * as deferredTexts from './en/deferred';
import * as en from './en/initial';
import * as he from './he/initial';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & typeof deferredTexts };
  }
}

const cookieMaxAgeSeconds = 365 * 24 * 60 * 60;

/** Starts in the visitor's saved language, or else in the one that the server chose for the page. */
export function initializeI18n(): void {
  const cookies = document.cookie.split('; ');
  const savedLanguage = languages.find((language) => cookies.includes(`language=${language}`));
  i18next.on('languageChanged', (language) => {
    document.documentElement.lang = language;
    document.documentElement.dir = i18next.dir(language);
  });
  void i18next.use(initReactI18next).init({
    lng: savedLanguage ?? document.documentElement.lang,
    resources: { en: { translation: { ...en } }, he: { translation: { ...he } } },
    interpolation: { escapeValue: false },
  });
}

export function getLanguage(): Language {
  return i18next.language === 'he' ? 'he' : 'en';
}

/** Saves to a cookie because, unlike localStorage, it does not throw where storage is blocked. */
export function saveLanguage(language: Language): void {
  document.cookie = `language=${language}; path=/; max-age=${cookieMaxAgeSeconds}; samesite=lax`;
  void i18next.changeLanguage(language);
}
