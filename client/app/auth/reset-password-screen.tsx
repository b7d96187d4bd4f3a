import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isolateLeftToRight } from '@kavua/common/language';
import { Button, FormPasswordField, Screen, ScreenIntro } from '@/components';
import { useSubmit, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useResetPasswordMutation, type PasswordResetInput } from '@/services/api/generated/api';

import { passwordResetSchema } from './auth-schemas';
import { CodeField } from './code-field';
import { ResendCodeButton } from './resend-code-button';
import { useStartSession } from './use-auth-forms';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation();
  const { address } = route.params;
  const form = useZodForm(passwordResetSchema, { code: '', password: '' });
  const [resetPassword] = useResetPasswordMutation();
  const { submit, isSubmitting } = useSubmit(
    (values: Omit<PasswordResetInput, 'address'>) =>
      resetPassword({ passwordResetInput: { address, ...values } }).unwrap(),
    {
      form,
      errorField: 'code',
      successMessage: t('auth.passwordChanged'),
      onSuccess: useStartSession(),
    },
  );

  return (
    <Screen
      isCard
      footer={
        <Button
          label={t('auth.savePassword')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <ScreenIntro
        title={t('auth.resetTitle')}
        message={t('auth.resetCodeSentTo', { address: isolateLeftToRight(address) })}
      />
      <FormProvider {...form}>
        <CodeField onFilled={() => form.setFocus('password')} />
      </FormProvider>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
      />
      <ResendCodeButton
        address={address}
        purpose="password_reset"
        onSent={() => form.resetField('code')}
      />
    </Screen>
  );
}
