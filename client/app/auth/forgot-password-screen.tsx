import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/param-lists';

import { CodeRequestScreen } from './code-request-screen';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation();
  return (
    <CodeRequestScreen
      title={t('auth.forgotPassword')}
      message={t('auth.forgotPasswordMessage')}
      purpose="password_reset"
      initialAddress={route.params.address}
    />
  );
}
