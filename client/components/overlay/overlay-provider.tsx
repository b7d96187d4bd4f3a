import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  OverlayActionsContext,
  OverlayStateContext,
  type DialogRequest,
  type OverlayActions,
  type ToastRequest,
} from './overlay-context';

const haptics = {
  success: NotificationFeedbackType.Success,
  error: NotificationFeedbackType.Error,
};

/** Holds the current dialog and toast, so that they outlive the screen or sheet that opened them. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [toast, setToast] = useState<ToastRequest | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const actions = useMemo((): OverlayActions => {
    function showToast(request: Omit<ToastRequest, 'onHide'>): void {
      setToast({ ...request, onHide: () => setToast(null) });
      AccessibilityInfo.announceForAccessibility(request.message);
      void notificationAsync(haptics[request.kind]);
    }

    return {
      showSuccess: (message, options) => showToast({ kind: 'success', message, ...options }),
      showError: (message) => showToast({ kind: 'error', message }),
      confirm: async (options) => {
        Keyboard.dismiss();
        AccessibilityInfo.announceForAccessibility(options.title);
        const isConfirmed = await new Promise<boolean>((onResult) =>
          setDialog({ ...options, onResult }),
        );
        setDialog(null);
        return isConfirmed;
      },
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    };
  }, []);

  const state = useMemo(
    () => ({ dialog, toast, topHostId: hostIds.at(-1) }),
    [dialog, toast, hostIds],
  );

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext value={state}>{children}</OverlayStateContext>
    </OverlayActionsContext>
  );
}
