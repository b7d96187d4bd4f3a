import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingPhotoCount } from '@/app/photos/use-pending-photo-count';
import { ListRow } from '@/components';
import { useSignOut, useSubmit } from '@/hooks';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const pendingPhotoCount = usePendingPhotoCount();
  const hasPendingPhotos = pendingPhotoCount > 0;
  const { submit, isSubmitting } = useSubmit(useSignOut(), {
    confirmation: {
      title: t('account.signOut.title'),
      message: hasPendingPhotos
        ? t('account.signOut.pendingPhotos', { count: pendingPhotoCount })
        : t('account.signOut.message'),
      confirmLabel: t('common.signOut'),
      isDestructive: hasPendingPhotos,
    },
  });

  return (
    <ListRow
      icon="log-out"
      tone="neutral"
      title={t('common.signOut')}
      hasChevron={false}
      isDisabled={isSubmitting}
      onPress={submit}
    />
  );
}
