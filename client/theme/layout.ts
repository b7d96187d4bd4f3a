import { useWindowDimensions } from 'react-native';

const minTabletWidth = 700;
const minTabletHeight = 500;
const minRegularWidth = 340;

/** The widths at which content stops growing and is centered. */
export const maxWidths = { dialog: 400, sheet: 520, card: 560, content: 680 } as const;

/** Reports whether the window fits two panes. A phone in landscape does not count. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= minTabletWidth && height >= minTabletHeight;
}

/** Reports whether a line fits little text, because the window is narrow or the text is enlarged. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minRegularWidth;
}
