import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-overlays';

interface UnsavedChangesGuard {
  /** Turns the guard off. Call it after saving, before navigating away. */
  allowExit: () => void;
  /** Turns the guard off and goes back. */
  exitScreen: () => void;
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isExitAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowExit(): void {
    isExitAllowed.current = true;
  }

  function exitScreen(): void {
    allowExit();
    navigation.goBack();
  }

  return { allowExit, exitScreen };
}
