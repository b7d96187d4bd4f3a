import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '@kavua/common/language';
import { Button, Screen, ScreenIntro } from '@/components';
import { useSubmit, useZodForm } from '@/hooks';
import type { CodeRequestInput } from '@/services/api/generated/api';

import { codeSchema } from './auth-schemas';
import { CodeField } from './code-field';
import { ResendCodeButton } from './resend-code-button';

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
  const form = useZodForm(codeSchema, { code: '' });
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
      <FormProvider {...form}>
        <CodeField onFilled={submit} />
      </FormProvider>
      <ResendCodeButton
        address={address}
        purpose={purpose}
        onSent={() => form.resetField('code')}
      />
    </Screen>
  );
}
