import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useOverlayState } from '../overlay/overlay-context';
import { OverlayHost } from '../overlay/overlay-host';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

/**
 * A bottom sheet, centered on a tablet. Its children are mounted only while it is open.
 * iOS presents one modal per parent, so render a sheet that opens above another inside that one.
 */
export function Sheet({ isOpen, ...frameProps }: SheetFrameProps & { isOpen: boolean }): ReactNode {
  const { dialog } = useOverlayState();
  if (!isOpen) return null;

  // A modal receives Android's back button instead of `BackHandler`, also for a dialog above it.
  const onBack = dialog ? () => dialog.onResult(false) : frameProps.onClose;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView>
        <OverlayHost>
          <SheetFrame {...frameProps} />
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  );
}

/** The sheet of a route with `presentation: 'sheet'`. Closing it goes back. */
export function SheetScreen(props: Omit<SheetFrameProps, 'onClose'>): ReactNode {
  const navigation = useNavigation();
  return <SheetFrame {...props} onClose={() => navigation.goBack()} />;
}
