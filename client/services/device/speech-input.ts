import type { Language } from '@kavua/common/language';

export interface SpeechListener {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called once, after the last transcript or an error. */
  onEnd: () => void;
}

export interface SpeechInput {
  /** Resolves to a locale of `language` that is recognized without sending audio anywhere. */
  findLocale: (language: Language) => Promise<string | undefined>;
  /** Prompts for the microphone if needed. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  /** Takes a result of `findLocale`. Returns the function that stops listening. */
  startListening: (locale: string, listener: SpeechListener) => () => void;
}
