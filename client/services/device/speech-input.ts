import type { Language } from '@kavua/common/language';

export interface SpeechListener {
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called once, after the last transcript or an error. */
  onEnd: () => void;
}

export interface SpeechInput {
  /** Reports whether `language` is known to be recognized without sending audio anywhere. */
  supportsLanguage: (language: Language) => Promise<boolean>;
  /** Prompts for the microphone if needed. Resolves to whether access is granted. */
  requestPermission: () => Promise<boolean>;
  startListening: (language: Language, listener: SpeechListener) => void;
  stopListening: () => void;
}
