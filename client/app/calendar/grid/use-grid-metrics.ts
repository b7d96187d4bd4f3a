import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MinuteRange } from '@/services/api/generated/api';

const hourHeight = 80;
const baseAxisWidth = 46;

/** Text in the grid, and the grid's height, grow with the system's text size up to this factor. */
export const maxGridFontScale = 1.5;

export interface GridMetrics {
  fontScale: number;
  minuteHeight: number;
  axisWidth: number;
  /** The visible width beside the time axis. */
  columnsWidth: number;
}

export function useGridMetrics(): GridMetrics {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - 2 * Math.max(insets.left, insets.right);
  const fontScale = Math.min(Math.max(window.fontScale, 1), maxGridFontScale);

  return useMemo(() => {
    const axisWidth = baseAxisWidth * fontScale;
    const minuteHeight = (hourHeight * fontScale) / 60;
    return { fontScale, axisWidth, minuteHeight, columnsWidth: width - axisWidth };
  }, [fontScale, width]);
}

export function getVerticalBounds(
  { startMinute, endMinute }: MinuteRange,
  { minuteHeight }: GridMetrics,
): { top: number; height: number } {
  return { top: startMinute * minuteHeight, height: (endMinute - startMinute) * minuteHeight };
}
