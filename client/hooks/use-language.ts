import type { Language } from '@kavua/common/language';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setLanguage } from '@/store/preferences-slice';

import { useDevice } from './use-device';

interface LanguageSetting {
  language: Language;
  /** On a phone, a language of the other direction restarts the app. */
  setLanguage: (language: Language) => void;
}

export function useLanguage(): LanguageSetting {
  const dispatch = useAppDispatch();
  const { locale } = useDevice();
  const preferredLanguage = useAppSelector((state) => state.preferences.language);

  return {
    language: preferredLanguage ?? locale.language,
    setLanguage: (language) => dispatch(setLanguage(language)),
  };
}
