import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { parseLanguage } from '../locale';
import type { SpeechInput, SpeechListener } from '../speech-input';
import { ensurePermission } from './ensure-permission';

/** Is empty on Android below 13. In any other locale the recognizer would use the network. */
async function listOnDeviceLocales(): Promise<string[]> {
  if (!recognizer.supportsOnDeviceRecognition()) return [];
  const { installedLocales } = await recognizer.getSupportedLocales({});
  if (Platform.OS !== 'ios') return installedLocales;
  // iOS lists every locale as installed, and the check above covers only the device's own.
  return installedLocales.filter((locale) => locale === getLocales()[0].languageTag);
}

function startListening(locale: string, { onTranscript, onEnd }: SpeechListener): () => void {
  let hasStarted = false;
  let isStopRequested = false;

  // iOS starts asynchronously, and keeps recording after a `stop` that precedes the start.
  function stopIfRequested(): void {
    if (hasStarted && isStopRequested) recognizer.stop();
  }

  function finishListening(): void {
    subscriptions.forEach((subscription) => subscription.remove());
    onEnd();
  }

  const subscriptions = [
    recognizer.addListener('start', () => {
      hasStarted = true;
      stopIfRequested();
    }),
    recognizer.addListener('result', ({ results }) => {
      // iOS 18 follows the final result with an empty one.
      if (results[0]?.transcript) onTranscript(results[0].transcript);
    }),
    recognizer.addListener('end', finishListening),
    // iOS sends no `end` after it fails to create the recognizer.
    recognizer.addListener('error', finishListening),
  ];
  recognizer.start({ lang: locale, interimResults: true, requiresOnDeviceRecognition: true });

  return () => {
    isStopRequested = true;
    stopIfRequested();
  };
}

export const nativeSpeechInput: SpeechInput = {
  findLocale: async (language) =>
    (await listOnDeviceLocales()).find((locale) => parseLanguage(locale) === language),
  requestPermission: () =>
    ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
  startListening,
};
