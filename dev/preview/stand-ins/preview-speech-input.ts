import type { SpeechInput, SpeechListener } from '@/services/device/speech-input';

const transcripts = { en: 'How do I add a staff member?', he: 'איך מוסיפים איש צוות?' };

/** Returns a recognizer that always reports the same question. */
export function createPreviewSpeechInput(hasPermission: boolean): SpeechInput {
  let activeListener: SpeechListener | undefined;

  return {
    supportsLanguage: async () => true,
    requestPermission: async () => hasPermission,
    startListening: (language, listener) => {
      activeListener = listener;
      listener.onTranscript(transcripts[language]);
    },
    stopListening: () => activeListener?.onEnd(),
  };
}
