import type { TFunction } from 'i18next';
import { z } from 'zod';

import { shiftDate, toInstant } from '@kavua/common/local-date';
import { minutesPerDay } from '@/app/calendar/layout/segments';
import type { DateHoursInput, TimeOffInput } from '@/services/api/generated/api';

/** The value of a form's `staffId` that stands for the whole business. */
export const wholeBusinessValue = 'business';

export const maxReasonLength = 100;

const timeOffFields = z.object({
  staffId: z.string(),
  isAllDay: z.boolean(),
  startDate: z.string(),
  startMinute: z.number(),
  endDate: z.string(),
  endMinute: z.number(),
  reason: z.string().trim().max(maxReasonLength),
});

const dateHoursFields = z.object({
  staffId: z.string(),
  date: z.string(),
  startMinute: z.number(),
  endMinute: z.number(),
});

export type TimeOffValues = z.infer<typeof timeOffFields>;
export type DateHoursValues = z.infer<typeof dateHoursFields>;

/** A time picker has no 24:00, so an end of 00:00 means the end of the day. */
function resolveEndMinute(endMinute: number): number {
  return endMinute === 0 ? minutesPerDay : endMinute;
}

function resolveStaffId(staffId: string): string | undefined {
  return staffId === wholeBusinessValue ? undefined : staffId;
}

export function createTimeOffSchema(t: TFunction): typeof timeOffFields {
  const error = t('timeOff.endBeforeStart');
  return timeOffFields
    .extend({ staffId: z.string(t('timeOff.staffRequired')) })
    .refine(({ startDate, endDate }) => endDate >= startDate, { error, path: ['endDate'] })
    .refine(
      ({ isAllDay, startDate, endDate, startMinute, endMinute }) =>
        isAllDay || endDate !== startDate || resolveEndMinute(endMinute) > startMinute,
      { error, path: ['endMinute'] },
    );
}

export function createDateHoursSchema(t: TFunction): typeof dateHoursFields {
  return dateHoursFields.refine(
    ({ startMinute, endMinute }) => resolveEndMinute(endMinute) > startMinute,
    { error: t('timeOff.endBeforeStart'), path: ['endMinute'] },
  );
}

export function toTimeOffInput(values: TimeOffValues, timeZone: string): TimeOffInput {
  const start = { date: values.startDate, minute: values.isAllDay ? 0 : values.startMinute };
  const end = values.isAllDay
    ? { date: shiftDate(values.endDate, 1), minute: 0 }
    : { date: values.endDate, minute: resolveEndMinute(values.endMinute) };
  return {
    staffId: resolveStaffId(values.staffId),
    startsAt: toInstant(start, timeZone),
    endsAt: toInstant(end, timeZone),
    reason: values.reason,
  };
}

export function toDateHoursInput(values: DateHoursValues): DateHoursInput {
  return {
    ...values,
    staffId: resolveStaffId(values.staffId),
    endMinute: resolveEndMinute(values.endMinute),
  };
}
