import { useOverlayActions, type OverlayActions } from '@/components/overlay/overlay-context';

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): OverlayActions['confirm'] {
  return useOverlayActions().confirm;
}

/** Returns functions that show a toast with the matching haptic. */
export function useToast(): Pick<OverlayActions, 'showSuccess' | 'showError'> {
  return useOverlayActions();
}
