import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { Locale } from '../locale';

// Android before 15 reports Hebrew by its legacy code.
const hebrewCodes = ['he', 'iw'];

export const nativeLocale: Locale = {
  language: hebrewCodes.includes(getLocales()[0].languageCode ?? '') ? 'he' : 'en',

  // The expo-localization plugin's `supportsRTL` option must stay unset: with it, every start
  // overwrites these two flags from the device's language.
  applyDirection: async (direction) => {
    const isRightToLeft = direction === 'rtl';
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync('Layout direction changed');
  },
};
