import { useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from './confirm-dialog';
import { useOverlayActions, useOverlayState } from './overlay-context';
import { ToastView } from './toast-view';

/** Precedes the host's children, so that its effect runs before that of a host nested in them. */
function HostRegistration({ hostId }: { hostId: string }): ReactNode {
  const { registerHost } = useOverlayActions();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);
  return null;
}

/**
 * Wraps every route and sheet. A native modal covers the views outside it, so the most recently
 * mounted host is the one that renders the dialog and the toast.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const hostId = useId();
  const { dialog, toast, topHostId } = useOverlayState();
  const isTopmost = hostId === topHostId;

  return (
    <>
      <HostRegistration hostId={hostId} />
      <View aria-hidden={isTopmost && dialog !== null} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isTopmost && dialog && <ConfirmDialog {...dialog} />}
      {isTopmost && toast && <ToastView toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
