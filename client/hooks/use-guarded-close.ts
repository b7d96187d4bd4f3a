import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-overlays';

/** Returns a function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
}

/** Wraps a sheet's `onClose`, so that it asks first while `hasUnsavedChanges` is true. */
export function useGuardedClose(
  hasUnsavedChanges: boolean,
  onClose: () => void,
): () => Promise<void> {
  const confirmDiscard = useConfirmDiscard();

  return async () => {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  };
}
