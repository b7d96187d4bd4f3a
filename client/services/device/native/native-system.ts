import { setStringAsync } from 'expo-clipboard';
import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { System } from '../system';

export const nativeSystem: System = {
  openSettings,
  openUrl: async (url) => {
    await openURL(url);
  },
  copyText: async (text) => {
    await setStringAsync(text);
  },
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
