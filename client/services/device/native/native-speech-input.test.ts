import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { DeviceEventEmitter, Platform } from 'react-native';

import { nativeSpeechInput } from './native-speech-input';

jest.mock('expo-audio', () => ({}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));

function setUpRecognizer(installedLocales: string[] = []) {
  DeviceEventEmitter.removeAllListeners();
  return Object.assign(ExpoSpeechRecognitionModule, {
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: async () => ({ installedLocales }),
    addListener: DeviceEventEmitter.addListener.bind(DeviceEventEmitter),
    start: jest.fn(),
    stop: jest.fn(),
  });
}

function startListening() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  return { ...listener, stopListening: nativeSpeechInput.startListening('en-GB', listener) };
}

test("finds the device's regional variant of a language", async () => {
  setUpRecognizer(['fr-FR', 'en-GB']);

  expect(await nativeSpeechInput.findLocale('en')).toBe('en-GB');
});

test("accepts an installed locale other than the device's only on Android", async () => {
  setUpRecognizer(['en-GB', 'iw-IL']);

  const expectedLocale = Platform.OS === 'android' ? 'iw-IL' : undefined;
  expect(await nativeSpeechInput.findLocale('he')).toBe(expectedLocale);
});

test('finds no locale without an on-device recognizer', async () => {
  setUpRecognizer(['en-GB']).supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await nativeSpeechInput.findLocale('en')).toBeUndefined();
});

test('defers a stop until the recognizer has started', () => {
  const recognizer = setUpRecognizer();
  startListening().stopListening();
  expect(recognizer.stop).not.toHaveBeenCalled();

  DeviceEventEmitter.emit('start');

  expect(recognizer.stop).toHaveBeenCalledTimes(1);
});

test.each([[['error']], [['error', 'end']]])('ends once after the events %j', (eventNames) => {
  setUpRecognizer();
  const { onEnd } = startListening();

  eventNames.forEach((eventName) => DeviceEventEmitter.emit(eventName));

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('ignores an empty result after the transcript', () => {
  setUpRecognizer();
  const { onTranscript } = startListening();

  DeviceEventEmitter.emit('result', { results: [{ transcript: 'add a client' }] });
  DeviceEventEmitter.emit('result', { results: [] });

  expect(onTranscript.mock.calls).toEqual([['add a client']]);
});
