import { listWeekDates, type LocalDate } from '@kavua/common/local-date';
import type {
  BlockedRange,
  Calendar,
  MinuteRange,
  StaffMember,
} from '@/services/api/generated/api';

import { getDayColumnWidth, listWeekDayWidths } from './column-widths';
import { listSegments, type Segment } from './segments';

interface ColumnContent {
  date: LocalDate;
  /** Absent in the single column that stands for all staff on a closed day. */
  staffMember?: StaffMember;
  isBookable: boolean;
  openRanges: MinuteRange[];
  blockedRanges: BlockedRange[];
  /** Sorted by start. */
  segments: Segment[];
}

/** `x` is the distance from the start edge, which is the right one in Hebrew. */
interface HorizontalBounds {
  x: number;
  width: number;
}

export type GridColumn = ColumnContent & HorizontalBounds;

export interface GridDay extends HorizontalBounds {
  date: LocalDate;
  columns: GridColumn[];
}

export interface GridLayout {
  days: GridDay[];
  columns: GridColumn[];
  width: number;
}

export interface GridLayoutInput {
  calendar: Calendar;
  period: 'day' | 'week';
  date: LocalDate;
  /** At least one member. */
  staff: StaffMember[];
  availableWidth: number;
}

export function canTakeBookings(member: StaffMember): boolean {
  return member.isActive && member.isBookable;
}

export function getColumnKey(date: LocalDate, staffId = ''): string {
  return `${date}/${staffId}`;
}

function groupSegmentsByColumn(calendar: Calendar): Map<string, Segment[]> {
  const segmentsByColumn = new Map<string, Segment[]>();
  for (const segment of calendar.appointments.flatMap(listSegments)) {
    const key = getColumnKey(segment.date, segment.item.staffId);
    const segments = segmentsByColumn.get(key) ?? [];
    segments.push(segment);
    segmentsByColumn.set(key, segments);
  }
  return segmentsByColumn;
}

function listColumnContents(
  date: LocalDate,
  { calendar, staff }: GridLayoutInput,
  segmentsByColumn: Map<string, Segment[]>,
): ColumnContent[] {
  const staffDays = calendar.days.find((day) => day.date === date)?.staff ?? [];
  const staffDaysById = new Map(staffDays.map((staffDay) => [staffDay.staffId, staffDay]));
  const contents = staff.map((staffMember): ColumnContent => {
    const { openRanges = [], blockedRanges = [] } = staffDaysById.get(staffMember.id) ?? {};
    const segments = segmentsByColumn.get(getColumnKey(date, staffMember.id)) ?? [];
    segments.sort((first, second) => first.startMinute - second.startMinute);
    const isBookable = canTakeBookings(staffMember);
    return { date, staffMember, isBookable, openRanges, blockedRanges, segments };
  });
  const usedContents = contents.filter((column) => column.isBookable || column.segments.length > 0);
  return usedContents.length > 0 ? usedContents : contents;
}

export function isClosed({ openRanges, blockedRanges, segments }: ColumnContent): boolean {
  return openRanges.length + blockedRanges.length + segments.length === 0;
}

/** Returns the columns of a day or week grid. Its time is linear in the number of appointments. */
export function buildGridLayout(input: GridLayoutInput): GridLayout {
  const { calendar, period, availableWidth } = input;
  const segmentsByColumn = groupSegmentsByColumn(calendar);
  const dayContents = (period === 'week' ? listWeekDates(input.date) : [input.date]).map((date) => {
    const allContents = listColumnContents(date, input, segmentsByColumn);
    const isCollapsed = period === 'week' && allContents.every(isClosed);
    const isMerged = isCollapsed && allContents.length > 1;
    const contents = isMerged ? [{ ...allContents[0], staffMember: undefined }] : allContents;
    const isSelected = date === input.date;
    return { date, contents, isCollapsed, isSelected, columnCount: contents.length };
  });
  const dayWidths =
    period === 'week'
      ? listWeekDayWidths(dayContents, availableWidth)
      : dayContents.map(
          ({ columnCount }) => columnCount * getDayColumnWidth(columnCount, availableWidth),
        );

  const days: GridDay[] = [];
  let x = 0;
  dayContents.forEach(({ date, contents }, dayIndex) => {
    const width = dayWidths[dayIndex] / contents.length;
    const columns = contents.map((content, index) => ({ ...content, x: x + index * width, width }));
    days.push({ date, columns, x, width: dayWidths[dayIndex] });
    x += dayWidths[dayIndex];
  });
  return { days, columns: days.flatMap((day) => day.columns), width: x };
}
