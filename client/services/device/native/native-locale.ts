import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import { parseLanguage, type Locale } from '../locale';

const preferredLanguages = getLocales().flatMap(
  ({ languageTag }) => parseLanguage(languageTag) ?? [],
);

export const nativeLocale: Locale = {
  language: preferredLanguages[0] ?? 'en',

  // The expo-localization plugin's `supportsRTL` option must stay unset: with it, every start
  // overwrites these two flags from the device's language.
  applyDirection: async (direction) => {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync('Layout direction changed');
  },
};
