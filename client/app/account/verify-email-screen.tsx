import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntryScreen } from '@/app/auth/code-entry-screen';
import type { ScreenProps } from '@/navigation/param-lists';
import { useVerifyEmailMutation } from '@/services/api/generated/api';

import { useUserAddress } from './use-user-address';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactNode {
  const { t } = useTranslation();
  const address = useUserAddress();
  const [verifyEmail] = useVerifyEmailMutation();

  return (
    <CodeEntryScreen
      address={address}
      purpose="email_verification"
      onSubmit={(code) => verifyEmail({ emailVerificationInput: { code } }).unwrap()}
      successMessage={t('account.verification.done')}
      onSuccess={() => navigation.goBack()}
    />
  );
}
