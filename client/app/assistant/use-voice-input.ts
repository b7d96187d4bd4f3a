import { useEffect, useRef, useState } from 'react';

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
  const phase = useRef<'idle' | 'starting' | 'listening'>('idle');

  useEffect(
    () => () => {
      if (phase.current === 'listening') speechInput.stopListening();
      phase.current = 'idle';
    },
    [speechInput],
  );

  function startRecognizer(): void {
    let latestTranscript = '';
    phase.current = 'listening';
    setTranscript('');
    speechInput.startListening(language, {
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

  async function findBlockingNotice(): Promise<VoiceNotice | null> {
    if (!(await speechInput.supportsLanguage(language).catch(() => false))) return 'unsupported';
    if (!(await speechInput.requestPermission())) return 'denied';
    // The permission prompt takes the finger off the button.
    return phase.current === 'starting' ? null : 'noSpeech';
  }

  async function startListening(): Promise<void> {
    if (phase.current !== 'idle') return;
    phase.current = 'starting';
    const blockingNotice = await findBlockingNotice();
    setNotice(blockingNotice);
    if (!blockingNotice) return startRecognizer();
    phase.current = 'idle';
    if (blockingNotice === 'unsupported') onUnsupported();
  }

  function stopListening(): void {
    if (phase.current === 'listening') speechInput.stopListening();
    else phase.current = 'idle';
  }

  return { transcript, notice, clearNotice: () => setNotice(null), startListening, stopListening };
}
