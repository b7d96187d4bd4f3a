import type { ReactNode } from 'react';

import type { MinuteRange } from '@/services/api/generated/api';

import { findFittingText, listTruncations, textMetrics } from '../layout/block-content';
import { slotMinutes } from '../layout/free-slots';
import { GridText } from './grid-text';
import type { GridMetrics } from './use-grid-metrics';

const indent = 6;
// A long range repeats its label, so that one is in view at any scroll position.
const repeatIntervalMinutes = 180;

interface RangeLabelProps {
  label: string;
  range: MinuteRange;
  columnWidth: number;
  metrics: GridMetrics;
}

/** Names a break or time off with as many words as fit. */
export function RangeLabel(props: RangeLabelProps): ReactNode {
  const { label, range, columnWidth, metrics } = props;
  const textWidth = (columnWidth - indent) / metrics.fontScale;
  const text = findFittingText(listTruncations(label), textWidth, textMetrics.compact.fontSize);
  const durationMinutes = range.endMinute - range.startMinute;
  if (!text || durationMinutes < slotMinutes) return null;

  const labelCount = Math.max(1, Math.round(durationMinutes / repeatIntervalMinutes));
  return Array.from({ length: labelCount }, (_, index) => {
    const top = (range.startMinute + index * repeatIntervalMinutes) * metrics.minuteHeight + 4;
    return (
      <GridText
        key={index}
        aria-hidden={index > 0}
        density="compact"
        color="textOnMuted"
        style={{ position: 'absolute', top, start: indent, end: 0 }}
      >
        {text}
      </GridText>
    );
  });
}
