const edgeSize = 56;
const maxPointsPerMs = 0.6;

/**
 * Returns the scroll speed in points per millisecond for a pointer at `position` in a viewport of
 * `size`: negative near the start, positive near the end and 0 between them.
 */
export function getEdgeScrollSpeed(position: number, size: number): number {
  'worklet';
  const depth = Math.max(0, position - size + edgeSize) - Math.max(0, edgeSize - position);
  return Math.max(-1, Math.min(1, depth / edgeSize)) * maxPointsPerMs;
}

const pageEdgeSize = 14;

/** Returns -1 for a pointer over the time axis, 1 for one at the end edge and 0 otherwise. */
export function getEdgePageStep(position: number, size: number): number {
  'worklet';
  if (position < -pageEdgeSize) return -1;
  return position > size - pageEdgeSize ? 1 : 0;
}
