import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

const dismissalDelayMs = 150;

const IsInModalContext = createContext(false);

/**
 * Await it between closing a sheet and presenting a system picker or share sheet. On iOS, one
 * that is presented earlier is dismissed along with the sheet's modal.
 */
export function waitForSheetDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, dismissalDelayMs));
}

interface SheetWindowProps extends PropsWithChildren {
  /** Receives Android's back button, which a modal does not pass to `BackHandler`. */
  onBack: () => void;
}

/** Shows `children` above the navigator and above any enclosing sheet. */
export function SheetWindow({ onBack, children }: SheetWindowProps): ReactNode {
  const isInModal = use(IsInModalContext);

  // On iOS, a modal that unmounts together with a nested modal is never dismissed, and then
  // blocks every touch. An overlay has no view controller to dismiss.
  if (isInModal && Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack}
    >
      <IsInModalContext value>{children}</IsInModalContext>
    </Modal>
  );
}
