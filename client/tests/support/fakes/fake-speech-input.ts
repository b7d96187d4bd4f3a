import type { SpeechInput } from '@/services/device/speech-input';

export function createFakeSpeechInput(): jest.Mocked<SpeechInput> {
  return {
    findLocale: jest.fn().mockResolvedValue('en-US'),
    requestPermission: jest.fn().mockResolvedValue(true),
    startListening: jest.fn((_locale, listener) => listener.onEnd),
  };
}
