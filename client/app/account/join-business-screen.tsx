import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeRequestScreen } from '@/app/auth/code-request-screen';

import { useUserAddress } from './use-user-address';

export function JoinBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const userAddress = useUserAddress();
  return (
    <CodeRequestScreen
      title={t('account.join.title')}
      message={t('account.join.message')}
      purpose="invitation"
      initialAddress={userAddress}
    />
  );
}
