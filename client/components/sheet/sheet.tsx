import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useOverlayState } from '../overlay/overlay-context';
import { OverlayHost } from '../overlay/overlay-host';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';
import { SheetWindow } from './sheet-window';

/**
 * A bottom sheet, centered on a tablet. Its children are mounted only while it is open.
 * iOS presents one modal per parent, so render a sheet that opens above another inside that one.
 */
export function Sheet({ isOpen, ...frameProps }: SheetFrameProps & { isOpen: boolean }): ReactNode {
  const { dialog } = useOverlayState();
  if (!isOpen) return null;

  const onBack = dialog ? () => dialog.onResult(false) : frameProps.onClose;

  return (
    <SheetWindow onBack={onBack}>
      <GestureHandlerRootView>
        <OverlayHost>
          <SheetFrame {...frameProps} />
        </OverlayHost>
      </GestureHandlerRootView>
    </SheetWindow>
  );
}

/** The sheet of a route with `presentation: 'sheet'`. Closing it goes back. */
export function SheetScreen(props: Omit<SheetFrameProps, 'onClose'>): ReactNode {
  const navigation = useNavigation();
  return <SheetFrame {...props} onClose={() => navigation.goBack()} />;
}
