import type { MinuteRange } from '@/services/api/generated/api';

import type { GridColumn } from './grid-layout';
import { minutesPerDay } from './segments';

export const slotMinutes = 15;

function listOccupiedRanges(column: GridColumn): MinuteRange[] {
  return column.segments.filter((segment) => segment.kind !== 'processing');
}

/** Returns the gaps of at least one slot in the column's working hours. Processing time is free. */
export function listFreeRanges(column: GridColumn): MinuteRange[] {
  const occupiedRanges = listOccupiedRanges(column);
  const gaps: MinuteRange[] = [];
  for (const openRange of column.openRanges) {
    let { startMinute } = openRange;
    for (const occupiedRange of occupiedRanges) {
      if (occupiedRange.startMinute >= openRange.endMinute) break;
      gaps.push({ startMinute, endMinute: occupiedRange.startMinute });
      startMinute = Math.max(startMinute, occupiedRange.endMinute);
    }
    gaps.push({ startMinute, endMinute: openRange.endMinute });
  }
  return gaps.filter((gap) => gap.endMinute - gap.startMinute >= slotMinutes);
}

/** Returns the start of the slot around `minute`, or the end of a block or buffer that covers it. */
export function getSlotStart(column: GridColumn, minute: number): number {
  let startMinute = Math.floor(minute / slotMinutes) * slotMinutes;
  for (const range of listOccupiedRanges(column)) {
    if (range.startMinute <= minute) startMinute = Math.max(startMinute, range.endMinute);
  }
  return Math.min(startMinute, minutesPerDay - slotMinutes);
}
