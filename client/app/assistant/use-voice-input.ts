import { useCallback, useEffect, useRef, useState } from 'react';

import { useDevice, useLanguage } from '@/hooks';

export type VoiceNotice = 'unsupported' | 'denied' | 'noSpeech';

interface VoiceCallbacks {
  onResult: (transcript: string) => void;
  /** Called if the device cannot recognize the app's language without the network. */
  onUnsupported: () => void;
}

interface VoiceInput {
  /** The transcript so far, or null while not listening. */
  transcript: string | null;
  notice: VoiceNotice | null;
  clearNotice: () => void;
  startListening: () => Promise<void>;
  stopListening: () => void;
}

/** Runs hold-to-talk on the device's own recognizer. */
export function useVoiceInput({ onResult, onUnsupported }: VoiceCallbacks): VoiceInput {
  const { speechInput } = useDevice();
  const { language } = useLanguage();
  const [transcript, setTranscript] = useState<string | null>(null);
  const [notice, setNotice] = useState<VoiceNotice | null>(null);
  const phase = useRef<'idle' | 'starting' | 'cancelled' | 'listening'>('idle');
  const stopRecognizer = useRef<() => void>(undefined);

  const stopListening = useCallback(() => {
    if (phase.current === 'listening') stopRecognizer.current?.();
    if (phase.current === 'starting') phase.current = 'cancelled';
  }, []);

  useEffect(() => stopListening, [stopListening]);

  function startRecognizer(locale: string): void {
    let latestTranscript = '';
    phase.current = 'listening';
    setNotice(null);
    setTranscript('');
    stopRecognizer.current = speechInput.startListening(locale, {
      onTranscript: (text) => {
        latestTranscript = text;
        setTranscript(text);
      },
      onEnd: () => {
        phase.current = 'idle';
        setTranscript(null);
        if (latestTranscript) onResult(latestTranscript);
        else setNotice('noSpeech');
      },
    });
  }

  function abortStart(reason: VoiceNotice): void {
    phase.current = 'idle';
    setNotice(reason);
    if (reason === 'unsupported') onUnsupported();
  }

  async function startListening(): Promise<void> {
    if (phase.current !== 'idle') return;
    phase.current = 'starting';
    const locale = await speechInput.findLocale(language).catch(() => undefined);
    if (!locale) return abortStart('unsupported');
    const isGranted = await speechInput.requestPermission().catch(() => false);
    if (!isGranted) return abortStart('denied');
    // The button was released in the meantime, as it is under the permission prompt.
    if (phase.current !== 'starting') return abortStart('noSpeech');
    startRecognizer(locale);
  }

  return { transcript, notice, clearNotice: () => setNotice(null), startListening, stopListening };
}
