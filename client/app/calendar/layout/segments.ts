import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import type { Appointment, AppointmentItem, MinuteRange } from '@/services/api/generated/api';

export const minutesPerDay = 24 * 60;

/** `finish` is the part of a service that follows its processing time. */
type SegmentKind = 'service' | 'processing' | 'finish' | 'buffer';

/** One rectangle of an appointment item. Its minutes count from midnight of `date`. */
export interface Segment extends MinuteRange {
  kind: SegmentKind;
  date: LocalDate;
  appointment: Appointment;
  item: AppointmentItem;
  /** Negative if the appointment began on an earlier date. */
  appointmentStartMinute: number;
}

/** Reports whether the staff member is with the client during `segment`. */
export function isBlock(segment: Segment): boolean {
  return segment.kind === 'service' || segment.kind === 'finish';
}

function splitItem(item: AppointmentItem): (MinuteRange & { kind: SegmentKind })[] {
  const endMinute = item.startMinute + item.durationMinutes;
  const { offsetMinutes = item.durationMinutes, durationMinutes = 0 } = item.processingTime ?? {};
  const processingStart = Math.min(item.startMinute + offsetMinutes, endMinute);
  const processingEnd = Math.min(processingStart + durationMinutes, endMinute);
  const parts = [
    { kind: 'service', startMinute: item.startMinute, endMinute: processingStart },
    { kind: 'processing', startMinute: processingStart, endMinute: processingEnd },
    { kind: 'finish', startMinute: processingEnd, endMinute },
    { kind: 'buffer', startMinute: endMinute, endMinute: endMinute + item.bufferMinutes },
  ] as const;
  return parts.filter((part) => part.endMinute > part.startMinute);
}

/** Returns the segments of every item, split at midnight. */
export function listSegments(appointment: Appointment): Segment[] {
  const segments: Segment[] = [];
  for (const item of appointment.items) {
    for (const { kind, startMinute, endMinute } of splitItem(item)) {
      const firstDayOffset = Math.floor(startMinute / minutesPerDay);
      for (let dayOffset = firstDayOffset; dayOffset * minutesPerDay < endMinute; dayOffset++) {
        const midnight = dayOffset * minutesPerDay;
        segments.push({
          kind,
          appointment,
          item,
          date: dayOffset === 0 ? appointment.date : shiftDate(appointment.date, dayOffset),
          startMinute: Math.max(startMinute - midnight, 0),
          endMinute: Math.min(endMinute - midnight, minutesPerDay),
          appointmentStartMinute: appointment.items[0].startMinute - midnight,
        });
      }
    }
  }
  return segments;
}
