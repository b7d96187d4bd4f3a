import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BlankForm, FormAnswer, FormSubmission } from '@/api/generated/schema';
import { Form } from '@/components/form';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { Page, type PageProps } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';

import { PrivacyNote } from './privacy-note';
import { QuestionCard } from './question-card';
import { SignatureCard } from './signature-card';
import { useFormDraft } from './use-form-draft';

export interface HealthFormPageProps extends Pick<PageProps, 'header' | 'aside'> {
  form: BlankForm;
  signerName: string;
  submitLabel: string;
  /** The answers are kept if this rejects. */
  onSubmit: (submission: FormSubmission) => Promise<unknown>;
  /** Reloads the form, which may have changed or been signed elsewhere. */
  onRefresh: () => Promise<unknown>;
}

export function HealthFormPage({
  form,
  signerName,
  submitLabel,
  onSubmit,
  onRefresh,
  ...pageProps
}: HealthFormPageProps): ReactElement {
  const { t } = useTranslation();
  const formId = useId();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { submission, updateSubmission, removeDraft } = useFormDraft(
    signerName,
    form.templateVersion,
  );
  const { answers, signature } = submission;
  const isSigned = !!(signature.strokes?.length || signature.typedName?.trim());

  const signForm = useAction(async () => {
    setIsSubmitted(true);
    if (!isSigned || answers.length < form.questions.length) return;
    await onSubmit(submission);
    removeDraft();
  }, onRefresh);
  const signatureError =
    isSubmitted && !isSigned ? t('form.signatureRequired') : signForm.error?.fields.signature;

  function saveAnswer(answer: FormAnswer): void {
    const otherAnswers = answers.filter(({ questionId }) => questionId !== answer.questionId);
    updateSubmission({ answers: [...otherAnswers, answer] });
  }

  return (
    <Page
      {...pageProps}
      actions={
        <>
          {!signForm.error?.fields.signature && <ErrorNotice error={signForm.error} />}
          <WriteButton type="submit" form={formId} isPending={signForm.isPending}>
            {submitLabel}
          </WriteButton>
        </>
      }
    >
      <PageTitle>{t('form.title')}</PageTitle>
      <p className="secondary">{t('form.intro', { name: signerName })}</p>
      <Form id={formId} onSubmit={signForm.run}>
        {form.questions.map((question) => (
          <QuestionCard
            key={question.id}
            question={question}
            answer={answers.find(({ questionId }) => questionId === question.id)}
            isSubmitted={isSubmitted}
            onChange={saveAnswer}
          />
        ))}
        <SignatureCard
          declaration={form.declaration}
          signature={signature}
          error={signatureError}
          onChange={(newSignature) => {
            signForm.clearError();
            updateSubmission({ signature: newSignature });
          }}
        />
      </Form>
      <PrivacyNote privacyNotice={form.privacyNotice} />
    </Page>
  );
}
