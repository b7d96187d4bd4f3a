import { useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridViewport } from '../grid/grid-viewport';
import { getEdgePageStep, getEdgeScrollSpeed } from './edge-scroll';

const pageDelayMs = 800;
const maxFrameMs = 50;

/** A point in the viewport. `x` is the distance from the time axis. */
export interface Pointer {
  x: number;
  y: number;
}

interface EdgeScrollOptions {
  isActive: boolean;
  pointer: SharedValue<Pointer | null>;
  viewport: GridViewport;
  /** A worklet that runs after each frame's scroll. */
  onFrame: (pointer: Pointer) => void;
  onChangePage: (step: number) => void;
}

/** Scrolls while `pointer` is near an edge, and changes the page while it rests on a side edge. */
export function useEdgeScroll(options: EdgeScrollOptions): void {
  const { isActive, pointer, onFrame, onChangePage } = options;
  const { scrollViewRef, scrollX, scrollY, maxScrollX, maxScrollY, width, height } =
    options.viewport;
  const edgeDurationMs = useSharedValue(0);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const point = pointer.get();
    if (!point) return edgeDurationMs.set(0);
    const frameMs = Math.min(timeSincePreviousFrame ?? 0, maxFrameMs);

    const distanceY = getEdgeScrollSpeed(point.y, height) * frameMs;
    if (distanceY !== 0) {
      scrollY.set(clamp(scrollY.get() + distanceY, 0, maxScrollY));
      scrollTo(scrollViewRef, 0, scrollY.get(), false);
    }

    const distanceX = getEdgeScrollSpeed(point.x, width) * frameMs;
    const nextScrollX = clamp(scrollX.get() + distanceX, 0, maxScrollX);
    const pageStep = nextScrollX === scrollX.get() ? getEdgePageStep(point.x, width) : 0;
    scrollX.set(nextScrollX);
    edgeDurationMs.set(pageStep === 0 ? 0 : edgeDurationMs.get() + frameMs);
    if (edgeDurationMs.get() >= pageDelayMs) {
      edgeDurationMs.set(0);
      scheduleOnRN(onChangePage, pageStep);
    }

    onFrame(point);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
