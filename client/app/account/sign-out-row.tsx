import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { useConfirm, useSignOut, useSubmit } from '@/hooks';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { submit, isSubmitting } = useSubmit(useSignOut());

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.signOut.title'),
      message: t('account.signOut.message'),
      confirmLabel: t('common.signOut'),
    });
    if (isConfirmed) await submit();
  }

  return (
    <ListRow
      icon="log-out"
      tone="neutral"
      title={t('common.signOut')}
      hasChevron={false}
      isDisabled={isSubmitting}
      onPress={confirmSignOut}
    />
  );
}
