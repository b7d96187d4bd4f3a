import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@kavua/common/language';
import type { QueryState } from '@/components';
import { useIdempotencyKey, useSubmit, useToast } from '@/hooks';
import type { ApiError } from '@/services/api/api-error';
import {
  useGetBlankFormQuery,
  useSignFormMutation,
  type BlankForm,
  type FormSubmission,
} from '@/services/api/generated/api';

import { useAnswers, type Answers } from './use-answers';
import { useSignature, type SignatureInput } from './use-signature';

/** No question has this ID. */
export const signatureSectionId = '#signature';

interface FormSigning {
  formQuery: QueryState<BlankForm>;
  answers: Answers;
  signatureInput: SignatureInput;
  /**
   * Stores a complete form. Otherwise it turns `showsErrors` on, and calls `onIncomplete` with the
   * ID of the first unanswered question, or with `signatureSectionId`.
   */
  submitForm: (onIncomplete: (sectionId: string) => void) => void;
  showsErrors: boolean;
  isDirty: boolean;
  isSubmitting: boolean;
  isSigned: boolean;
}

export function useFormSigning(clientId: string, language: Language): FormSigning {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { idempotencyKey, renewIdempotencyKey } = useIdempotencyKey();
  const formQuery = useGetBlankFormQuery({ language });
  const [signForm, { isSuccess }] = useSignFormMutation();
  const signatureInput = useSignature();
  const [showsErrors, setShowsErrors] = useState(false);
  const form = formQuery.currentData;
  const answers = useAnswers(form?.templateVersion);
  const { signature } = signatureInput;

  function handleError({ code }: ApiError): boolean {
    if (code === 'form_outdated') formQuery.refetch();
    if (code !== 'idempotency_key_reused') return false;
    // The form was edited after an attempt whose response was lost.
    renewIdempotencyKey();
    showError(t('forms.sign.savedEarlier'));
    return true;
  }

  const { submit, isSubmitting } = useSubmit(
    (formSubmission: FormSubmission) =>
      signForm({
        id: clientId,
        'Idempotency-Key': idempotencyKey,
        language,
        formSubmission,
      }).unwrap(),
    { onError: handleError },
  );

  function submitForm(onIncomplete: (sectionId: string) => void): void {
    if (!form) return;
    const unansweredQuestion = form.questions.find((question) => !answers.getAnswer(question));
    if (unansweredQuestion || !signature) {
      setShowsErrors(true);
      showError(t('forms.sign.incomplete'));
      onIncomplete(unansweredQuestion?.id ?? signatureSectionId);
      return;
    }
    void submit({
      templateVersion: form.templateVersion,
      answers: form.questions.flatMap((question) => answers.getAnswer(question) ?? []),
      signature,
    });
  }

  return {
    formQuery,
    answers,
    signatureInput,
    submitForm,
    showsErrors,
    isDirty: signature !== undefined || answers.hasAnswers,
    isSubmitting,
    isSigned: isSuccess,
  };
}
