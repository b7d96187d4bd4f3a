import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenIntro } from '@/components';
import type { ScreenProps } from '@/navigation/param-lists';

import { AddressField } from './address-field';
import { useCodeRequestForm } from './use-auth-forms';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useCodeRequestForm('password_reset', route.params.address);

  return (
    <Screen
      isCard
      footer={
        <Button
          label={t('auth.sendCode')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={submit}
        />
      }
    >
      <ScreenIntro title={t('auth.forgotPassword')} message={t('auth.forgotPasswordMessage')} />
      <AddressField control={form.control} onSubmit={submit} />
    </Screen>
  );
}
