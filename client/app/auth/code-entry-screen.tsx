import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '@kavua/common/language';
import { Button, Screen, ScreenIntro } from '@/components';
import { useSubmit, useZodForm } from '@/hooks';
import type { CodeRequestInput } from '@/services/api/generated/api';

import { codeSchema } from './auth-schemas';
import { CodeField } from './code-field';
import { ResendCodeButton } from './resend-code-button';
import { useSendCode } from './use-auth-forms';

interface CodeEntryScreenProps<Result> extends CodeRequestInput {
  /** Sends the code to the server. It must reject on failure. */
  onSubmit: (code: string) => Promise<Result>;
  onSuccess?: (result: Result) => void;
  successMessage?: string;
}

/** Takes the one-time code that was sent to `address`, and submits it once it is complete. */
export function CodeEntryScreen<Result>({
  address,
  purpose,
  onSubmit,
  ...submitOptions
}: CodeEntryScreenProps<Result>): ReactNode {
  const { t } = useTranslation();
  const sendCode = useSendCode(purpose);
  const form = useZodForm(codeSchema, { code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submit, isSubmitting } = useSubmit(onSubmit, {
    ...submitOptions,
    form,
    errorField: 'code',
  });

  return (
    <Screen
      isCard
      footer={
        <Button
          label={t('common.continue')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(({ code }) => submit(code))}
        />
      }
    >
      <ScreenIntro
        title={t('auth.codeTitle')}
        message={t('auth.codeSentTo', { address: isolateLeftToRight(address) })}
      />
      <CodeField onChange={field.onChange} onFilled={submit} error={fieldState.error?.message} />
      <ResendCodeButton onResend={() => sendCode(address)} />
    </Screen>
  );
}
