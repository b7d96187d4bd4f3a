import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice, useFormatters } from '@/hooks';

import type { Drag } from '../drag/use-drag-to-move';
import type { GridLayout } from '../layout/grid-layout';
import { getInitialMinute } from '../layout/initial-scroll';
import type { GridViewport } from './grid-viewport';
import { useGridMetrics } from './use-grid-metrics';

// The part of the viewport that the move sheet covers, plus room for the dropped block.
const moveSheetClearance = 280;

interface GridScrollOptions {
  layout: GridLayout;
  viewport: GridViewport;
  isLoading: boolean;
  /** A new value scrolls to the current time again. */
  resetKey: number;
  drag: Drag | null;
}

/** Opens the grid at the current time, and keeps a dropped block above the move sheet. */
export function useGridScroll(options: GridScrollOptions): void {
  const { layout, viewport, isLoading, resetKey } = options;
  const { minuteHeight } = useGridMetrics();
  const { clock } = useDevice();
  const { toLocalDateTime } = useFormatters();
  const droppedMinute = options.drag?.target?.startMinute;
  const isMeasured = viewport.height > 0;
  // The first loaded week corrects the position by its hours. Later weeks leave it to the user.
  const [hasLoaded, setHasLoaded] = useState(!isLoading);
  if (!hasLoaded && !isLoading) setHasLoaded(true);

  const scrollToCurrentTime = useEffectEvent((animated: boolean) => {
    const now = toLocalDateTime(clock.getTime());
    const hasToday = layout.days.some((day) => day.date === now.date);
    const viewportMinutes = viewport.height / minuteHeight;
    const minute = getInitialMinute(layout.columns, viewportMinutes, hasToday ? now.minute : 0);
    viewport.scrollViewRef.current?.scrollTo({ y: minute * minuteHeight, animated });
  });

  const revealMinute = useEffectEvent((minute: number) => {
    const y = minute * minuteHeight - Math.max(0, viewport.height - moveSheetClearance);
    if (y > viewport.scrollY.get()) viewport.scrollViewRef.current?.scrollTo({ y });
  });

  useEffect(() => {
    if (isMeasured) scrollToCurrentTime(resetKey > 0);
  }, [hasLoaded, isMeasured, resetKey]);

  useEffect(() => {
    if (droppedMinute !== undefined) revealMinute(droppedMinute);
  }, [droppedMinute]);
}
