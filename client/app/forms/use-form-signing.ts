import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@kavua/common/language';
import type { QueryState } from '@/components';
import { useIdempotencyKey, useSubmit, useToast } from '@/hooks';
import {
  useGetBlankFormQuery,
  useSignFormMutation,
  type BlankForm,
  type FormAnswer,
  type FormSubmission,
} from '@/services/api/generated/api';

import { useSignature, type SignatureInput } from './use-signature';

interface FormSigning {
  formQuery: QueryState<BlankForm>;
  getAnswer: (questionId: string) => FormAnswer | undefined;
  setAnswer: (answer: FormAnswer) => void;
  signatureInput: SignatureInput;
  /** Stores the form, or turns `showsErrors` on if it is incomplete. */
  submitForm: () => void;
  showsErrors: boolean;
  isDirty: boolean;
  isSubmitting: boolean;
  isSigned: boolean;
}

export function useFormSigning(clientId: string, language: Language): FormSigning {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { idempotencyKey } = useIdempotencyKey();
  const formQuery = useGetBlankFormQuery({ language });
  const [signForm, { isSuccess }] = useSignFormMutation();
  const signatureInput = useSignature();
  const [answersByKey, setAnswersByKey] = useState<Partial<Record<string, FormAnswer>>>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const form = formQuery.currentData;
  const { signature } = signatureInput;

  // An answer counts only for the version, and so the wording, that it was given to.
  const getAnswerKey = (questionId: string): string => `${form?.templateVersion}/${questionId}`;
  const getAnswer = (questionId: string): FormAnswer | undefined =>
    answersByKey[getAnswerKey(questionId)];

  const { submit, isSubmitting } = useSubmit(
    (formSubmission: FormSubmission) =>
      signForm({
        id: clientId,
        'Idempotency-Key': idempotencyKey,
        language,
        formSubmission,
      }).unwrap(),
    {
      onError: ({ code }) => {
        if (code === 'form_outdated') formQuery.refetch();
      },
    },
  );

  function submitForm(): void {
    const answers = form?.questions.flatMap(({ id }) => getAnswer(id) ?? []) ?? [];
    if (signature && answers.length === form?.questions.length) {
      void submit({ templateVersion: form.templateVersion, answers, signature });
    } else {
      setShowsErrors(true);
      showError(t('forms.sign.incomplete'));
    }
  }

  return {
    formQuery,
    getAnswer,
    setAnswer: (answer) =>
      setAnswersByKey((previous) => ({ ...previous, [getAnswerKey(answer.questionId)]: answer })),
    signatureInput,
    submitForm,
    showsErrors,
    isDirty: signature !== undefined || Object.keys(answersByKey).length > 0,
    isSubmitting,
    isSigned: isSuccess,
  };
}
