import type { SpeechInput } from '@/services/device/speech-input';

const transcripts: Record<string, string> = {
  en: 'How do I add a staff member?',
  he: 'איך מוסיפים איש צוות?',
};

/** Returns a recognizer that always reports the same question. */
export function createPreviewSpeechInput(hasPermission: boolean): SpeechInput {
  return {
    findLocale: async (language) => language,
    requestPermission: async () => hasPermission,
    startListening: (locale, listener) => {
      listener.onTranscript(transcripts[locale]);
      return listener.onEnd;
    },
  };
}
