import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFirstName } from '@kavua/common/format-contact';
import { languages, type Language } from '@kavua/common/language';
import { Button, EmptyState, QueryView, Screen, SegmentedControl, Text } from '@/components';
import { useUnsavedChangesGuard } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetClientFileQuery, type Client } from '@/services/api/generated/api';

import { AnswerCard } from './answer-card';
import { LanguageScope } from './language-scope';
import { SignatureCard } from './signature-card';
import { signatureSectionId, useFormSigning } from './use-form-signing';
import { useSectionScroll } from './use-section-scroll';

/** The screen that staff hand to a client. */
export function SignFormScreen({ route }: ScreenProps<'SignForm'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetClientFileQuery({ id: route.params.clientId });
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const client = query.currentData?.client;

  if (!client) {
    return (
      <Screen header="close" title={t('forms.title')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  const language = chosenLanguage ?? client.language;
  return (
    <LanguageScope language={language}>
      <SigningForm client={client} language={language} onChangeLanguage={setChosenLanguage} />
    </LanguageScope>
  );
}

interface SigningFormProps {
  client: Client;
  language: Language;
  onChangeLanguage: (language: Language) => void;
}

function SigningForm({ client, language, onChangeLanguage }: SigningFormProps): ReactNode {
  const { t } = useTranslation();
  const signing = useFormSigning(client.id, language);
  const { scrollViewRef, recordLayout, scrollToSection } = useSectionScroll();
  const { exitScreen } = useUnsavedChangesGuard(signing.isDirty && !signing.isSigned);

  // Closing by itself would show the client their file, with the staff's notes.
  if (signing.isSigned) {
    return (
      <Screen
        header="none"
        footer={<Button variant="secondary" label={t('common.done')} onPress={exitScreen} />}
      >
        <EmptyState
          icon="check"
          title={t('forms.sign.doneTitle', { name: getFirstName(client.name) })}
          message={t('forms.sign.doneMessage')}
        />
      </Screen>
    );
  }

  const submitButton = (
    <Button
      label={t('forms.sign.submit')}
      requiresConnection
      isDisabled={!signing.formQuery.currentData}
      isLoading={signing.isSubmitting}
      onPress={() => signing.submitForm(scrollToSection)}
    />
  );

  return (
    <Screen
      header="close"
      title={t('forms.title')}
      subtitle={client.name}
      footer={submitButton}
      scrollViewRef={scrollViewRef}
    >
      <SegmentedControl
        options={languages.map((value) => ({ value, label: t(`common.languages.${value}`) }))}
        value={language}
        onChange={onChangeLanguage}
      />
      <QueryView query={signing.formQuery}>
        {({ questions, declaration, privacyNotice }) => (
          <>
            {questions.map((question) => (
              <AnswerCard
                key={question.id}
                question={question}
                answer={signing.answers.getAnswer(question)}
                showsError={signing.showsErrors}
                onChange={(answer) => signing.answers.setAnswer(question, answer)}
                onLayout={(event) => recordLayout(question.id, event)}
              />
            ))}
            <SignatureCard
              declaration={declaration}
              input={signing.signatureInput}
              showsError={signing.showsErrors}
              onLayout={(event) => recordLayout(signatureSectionId, event)}
            />
            <Text preset="caption">{privacyNotice}</Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
