import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntryScreen } from '@/app/auth/code-entry-screen';
import type { ScreenProps } from '@/navigation/param-lists';

import { useDeleteAccount } from './use-delete-account';
import { useUserAddress } from './use-user-address';

export function ConfirmAccountDeletionScreen({
  route,
}: ScreenProps<'ConfirmAccountDeletion'>): ReactNode {
  const { t } = useTranslation();
  const address = useUserAddress();
  const deleteAccount = useDeleteAccount();

  return (
    <CodeEntryScreen
      address={address}
      purpose="account_deletion"
      onSubmit={(code) => deleteAccount({ code, ...route.params })}
      successMessage={t('account.deletion.done')}
    />
  );
}
