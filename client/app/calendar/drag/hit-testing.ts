import type { LocalDate } from '@kavua/common/local-date';
import type { MinuteRange } from '@/services/api/generated/api';

import { slotMinutes } from '../layout/free-slots';
import type { GridColumn } from '../layout/grid-layout';
import { isBlock, minutesPerDay } from '../layout/segments';

/** Where an appointment starts, and the staff member of its dragged item. */
export interface GridPosition {
  date: LocalDate;
  staffId: string;
  /** Counts from midnight of `date`, so it is negative for a start on the day before. */
  startMinute: number;
}

export interface GridPoint {
  /** The distance from the first column's start edge. */
  x: number;
  minute: number;
}

/** The part of a `GridColumn` that is copied to the UI thread. */
export interface HitColumn extends Pick<GridColumn, 'date' | 'x' | 'width' | 'isBookable'> {
  staffId?: string;
  blocks: (MinuteRange & { appointmentId: string; origin: GridPosition })[];
}

export interface DragSource {
  appointmentId: string;
  origin: GridPosition;
  /** The minute under the pointer when the drag began. */
  pointerMinute: number;
}

export function toHitColumn(column: GridColumn): HitColumn {
  const { date, x, width, isBookable } = column;
  const blocks = column.segments
    .filter((segment) => isBlock(segment) && segment.appointment.isEditable)
    .map(({ startMinute, endMinute, appointment, item, appointmentStartMinute }) => ({
      startMinute,
      endMinute,
      appointmentId: appointment.id,
      origin: { date, staffId: item.staffId, startMinute: appointmentStartMinute },
    }));
  return { date, x, width, isBookable, blocks, staffId: column.staffMember?.id };
}

export function isSamePosition(first: GridPosition, second: GridPosition | null): boolean {
  'worklet';
  return (
    first.date === second?.date &&
    first.staffId === second.staffId &&
    first.startMinute === second.startMinute
  );
}

/** Returns the movable block at `point`, if there is one. */
export function findDragSource(columns: HitColumn[], point: GridPoint): DragSource | null {
  'worklet';
  const block = columns
    .find(({ x, width }) => point.x >= x && point.x < x + width)
    ?.blocks.find((range) => point.minute >= range.startMinute && point.minute < range.endMinute);
  if (!block) return null;
  return { appointmentId: block.appointmentId, origin: block.origin, pointerMinute: point.minute };
}

/** Returns the position that a drop at `point` gives: the nearest bookable column and slot. */
export function findDropTarget(
  columns: HitColumn[],
  source: DragSource,
  point: GridPoint,
): GridPosition {
  'worklet';
  const { origin } = source;
  let { date, staffId } = origin;
  let minDistance = Infinity;
  for (const column of columns) {
    const distance = Math.max(column.x - point.x, point.x - column.x - column.width);
    if (distance < minDistance && (column.isBookable || column.staffId === origin.staffId)) {
      minDistance = distance;
      date = column.date;
      staffId = column.staffId ?? origin.staffId;
    }
  }

  // A start between two slots is preserved until the pointer has moved by half a slot.
  const offsetMinutes = point.minute - source.pointerMinute;
  if (Math.abs(offsetMinutes) < slotMinutes / 2) return { ...origin, date, staffId };

  const slotStart = Math.round((origin.startMinute + offsetMinutes) / slotMinutes) * slotMinutes;
  const minStart = origin.startMinute < 0 ? -minutesPerDay : 0;
  const startMinute = Math.max(minStart, Math.min(slotStart, minutesPerDay - slotMinutes));
  return { date, staffId, startMinute };
}

/** Returns an item's staff member after a move. Items of the dragged item's member follow it. */
export function getMovedStaffId(
  itemStaffId: string,
  origin: GridPosition,
  target: GridPosition,
): string {
  'worklet';
  return itemStaffId === origin.staffId ? target.staffId : itemStaffId;
}
