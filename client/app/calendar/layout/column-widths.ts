const minDayColumnWidth = 84;
const scrolledColumnWidth = 96;
// The visible share of the first column that does not fit. It shows that the grid scrolls.
const partialColumnShare = 0.4;
const minTextColumnWidth = 44;
const minCompressedColumnWidth = 7;
const closedDayShare = 0.05;
const minClosedDayWidth = 30;

/** Returns the width of a day grid's columns, which together may exceed `availableWidth`. */
export function getDayColumnWidth(columnCount: number, availableWidth: number): number {
  if (columnCount * minDayColumnWidth <= availableWidth) return availableWidth / columnCount;
  return availableWidth / (Math.floor(availableWidth / scrolledColumnWidth) + partialColumnShare);
}

interface WeekDay {
  columnCount: number;
  isCollapsed: boolean;
  isSelected: boolean;
}

/**
 * Returns the widths of a week grid's days, which sum to `availableWidth`. If equal days would be
 * too narrow for text, the selected day takes width from the others.
 */
export function listWeekDayWidths(days: WeekDay[], availableWidth: number): number[] {
  const openDays = days.filter((day) => !day.isCollapsed);
  if (openDays.length === 0) return days.map(() => availableWidth / days.length);

  const closedWidth = Math.max(minClosedDayWidth, availableWidth * closedDayShare);
  const openWidth = availableWidth - closedWidth * (days.length - openDays.length);
  const equalWidth = openWidth / openDays.length;
  const otherDayCount = openDays.length - 1;
  const columnCount = openDays.find((day) => day.isSelected)?.columnCount ?? 0;
  const readableWidth = Math.min(
    columnCount * minTextColumnWidth,
    openWidth - otherDayCount * columnCount * minCompressedColumnWidth,
  );
  const selectedWidth = readableWidth > equalWidth * 1.25 ? readableWidth : equalWidth;

  return days.map((day) => {
    if (day.isCollapsed) return closedWidth;
    if (day.isSelected || otherDayCount === 0) return selectedWidth;
    return (openWidth - selectedWidth) / otherDayCount;
  });
}
