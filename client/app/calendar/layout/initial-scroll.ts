import type { GridColumn } from './grid-layout';

const defaultRange = { startMinute: 9 * 60, endMinute: 19 * 60 };
const marginMinutes = 15;
const maxLeadMinutes = 130;

/**
 * Returns the minute at the top of a grid that opens: shortly before `currentMinute`, limited to
 * the span of working hours and appointments. Without `currentMinute` it is that span's start.
 */
export function getInitialMinute(
  columns: GridColumn[],
  viewportMinutes: number,
  currentMinute = 0,
): number {
  const usedRanges = columns.flatMap((column) => [...column.openRanges, ...column.segments]);
  const ranges = usedRanges.length > 0 ? usedRanges : [defaultRange];
  const firstMinute = Math.min(...ranges.map((range) => range.startMinute)) - marginMinutes;
  const lastMinute = Math.max(...ranges.map((range) => range.endMinute)) + marginMinutes;
  const preferredMinute = currentMinute - Math.min(maxLeadMinutes, viewportMinutes / 3);
  return Math.max(0, firstMinute, Math.min(preferredMinute, lastMinute - viewportMinutes));
}
