import { createRequiredContext } from '@/hooks/create-required-context';

export interface ConfirmOptions {
  title: string;
  /** Names the consequence of confirming. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogRequest extends ConfirmOptions {
  onResult: (isConfirmed: boolean) => void;
}

export interface ToastRequest {
  kind: 'success' | 'error';
  message: string;
  onUndo?: () => void;
  onHide: () => void;
}

export interface OverlayActions {
  confirm: (options: ConfirmOptions) => Promise<boolean>;
  showSuccess: (message: string, options?: { onUndo?: () => void }) => void;
  showError: (message: string) => void;
  /** Makes the host with `hostId` the topmost one. Returns the function that unregisters it. */
  registerHost: (hostId: string) => () => void;
}

interface OverlayState {
  dialog: DialogRequest | null;
  toast: ToastRequest | null;
  topHostId: string | undefined;
}

export const [OverlayActionsContext, useOverlayActions] =
  createRequiredContext<OverlayActions>('OverlayActionsContext');

export const [OverlayStateContext, useOverlayState] =
  createRequiredContext<OverlayState>('OverlayStateContext');
