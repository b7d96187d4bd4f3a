import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Banner, IconCircle, Row, TextField, Touchable } from '@/components';
import { useDevice } from '@/hooks';
import { sizes } from '@/theme';

import { useVoiceInput } from './use-voice-input';

const maxQuestionLength = 300;

export function QuestionComposer({
  onAsk,
}: {
  onAsk: (question: string, isSpoken: boolean) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const voice = useVoiceInput({
    onResult: (transcript) => onAsk(transcript, true),
    onUnsupported: () => input.current?.focus(),
  });
  const isListening = voice.transcript !== null;
  // A screen reader cannot hold a button, so its activation starts and stops listening.
  const toggleListening = isListening ? voice.stopListening : voice.startListening;
  const question = text.trim();

  function submitQuestion(): void {
    if (!question) return;
    onAsk(question, false);
    setText('');
    voice.clearNotice();
    input.current?.blur();
  }

  return (
    <>
      {voice.notice && (
        <Banner
          tone={voice.notice === 'denied' ? 'warning' : 'neutral'}
          icon="mic"
          message={t(`assistant.voice.${voice.notice}`)}
          action={
            voice.notice === 'denied'
              ? { label: t('common.openSettings'), onPress: system.openSettings }
              : undefined
          }
        />
      )}
      {voice.transcript ? <Banner tone="success" icon="mic" message={voice.transcript} /> : null}
      <Row>
        <TextField
          ref={input}
          isFlexible
          isLabelHidden
          label={t('assistant.question')}
          placeholder={t(isListening ? 'assistant.listening' : 'assistant.placeholder')}
          value={text}
          maxLength={maxQuestionLength}
          returnKeyType="send"
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
        />
        {question ? (
          <Touchable aria-label={t('assistant.send')} onPress={submitQuestion}>
            <IconCircle name="arrow-up" tone="primary" size={sizes.control} />
          </Touchable>
        ) : (
          <Touchable
            aria-label={t('assistant.holdToTalk')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={toggleListening}
            onAccessibilityTap={toggleListening}
            onPressIn={voice.startListening}
            onPressOut={voice.stopListening}
          >
            <IconCircle name={isListening ? 'radio' : 'mic'} tone="primary" size={sizes.control} />
          </Touchable>
        )}
      </Row>
    </>
  );
}
