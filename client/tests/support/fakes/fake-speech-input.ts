import type { SpeechInput } from '@/services/device/speech-input';

export function createFakeSpeechInput(): jest.Mocked<SpeechInput> {
  return {
    supportsLanguage: jest.fn().mockResolvedValue(true),
    requestPermission: jest.fn().mockResolvedValue(true),
    startListening: jest.fn(),
    stopListening: jest.fn(),
  };
}
