import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '@kavua/common/language';
import { Button, Screen, ScreenIntro } from '@/components';
import { useSubmit, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useVerifyCodeMutation } from '@/services/api/generated/api';

import { codeSchema } from './auth-schemas';
import { CodeField } from './code-field';
import { ResendCodeButton } from './resend-code-button';
import { useSendCode, useStartSession } from './use-auth-forms';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>): ReactNode {
  const { t } = useTranslation();
  const { address } = route.params;
  const sendCode = useSendCode('sign_in');
  const form = useZodForm(codeSchema, { code: '' });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const [verifyCode] = useVerifyCodeMutation();
  const { submit, isSubmitting } = useSubmit(
    (code: string) => verifyCode({ codeVerificationInput: { address, code } }).unwrap(),
    { form, errorField: 'code', onSuccess: useStartSession() },
  );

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
