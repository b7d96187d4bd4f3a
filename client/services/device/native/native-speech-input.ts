import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { SpeechInput } from '../speech-input';

const localeTags = { en: 'en-US', he: 'he-IL' };

export const nativeSpeechInput: SpeechInput = {
  supportsLanguage: async (language) => {
    if (!recognizer.supportsOnDeviceRecognition()) return false;
    // On iOS the check above covers only the device's own locale.
    if (Platform.OS === 'ios') return getLocales()[0].languageTag === localeTags[language];
    const { installedLocales } = await recognizer.getSupportedLocales({});
    return installedLocales.includes(localeTags[language]);
  },

  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

  startListening: (language, { onTranscript, onEnd }) => {
    const resultSubscription = recognizer.addListener('result', ({ results }) =>
      onTranscript(results[0]?.transcript ?? ''),
    );
    const endSubscription = recognizer.addListener('end', () => {
      resultSubscription.remove();
      endSubscription.remove();
      onEnd();
    });
    recognizer.start({
      lang: localeTags[language],
      interimResults: true,
      requiresOnDeviceRecognition: true,
    });
  },

  stopListening: () => recognizer.stop(),
};
