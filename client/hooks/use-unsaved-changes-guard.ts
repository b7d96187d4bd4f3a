import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './use-guarded-close';

interface UnsavedChangesGuard {
  /** Turns the guard off. Call it after saving, before navigating away. */
  allowExit: () => void;
  /** Turns the guard off and goes back. */
  exitScreen: () => void;
}

/** Asks before any navigation removes the screen while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowed = useRef(false);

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
