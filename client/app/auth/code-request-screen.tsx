import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenIntro } from '@/components';

import { AddressField } from './address-field';
import { useCodeRequestForm, type CodeRequestPurpose } from './use-auth-forms';

interface CodeRequestScreenProps {
  title: string;
  message: string;
  purpose: CodeRequestPurpose;
  initialAddress: string;
}

/** Takes a phone or email and sends it a one-time code for `purpose`. */
export function CodeRequestScreen({
  title,
  message,
  purpose,
  initialAddress,
}: CodeRequestScreenProps): ReactNode {
  const { t } = useTranslation();
  const { form, submit, isSubmitting } = useCodeRequestForm(purpose, initialAddress);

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
      <ScreenIntro title={title} message={message} />
      <AddressField control={form.control} onSubmit={submit} />
    </Screen>
  );
}
