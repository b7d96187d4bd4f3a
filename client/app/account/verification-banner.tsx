import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendCode } from '@/app/auth/use-auth-forms';
import { Banner } from '@/components';
import { useAppNavigation, useSubmit } from '@/hooks';

import { useUserAddress } from './use-user-address';

export function VerificationBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const address = useUserAddress();
  const sendCode = useSendCode('email_verification');
  const { submit, isSubmitting } = useSubmit(() => sendCode(address), {
    onSuccess: () => navigation.navigate('VerifyEmail'),
  });

  return (
    <Banner
      tone="warning"
      icon="mail"
      title={t('account.verification.title')}
      message={t('account.verification.message')}
      action={{ label: t('account.verification.action'), isLoading: isSubmitting, onPress: submit }}
    />
  );
}
