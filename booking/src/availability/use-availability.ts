import useSWR from 'swr';

import type { ApiError } from '@/api/api-error';
import type { LocalDate, Slot } from '@/api/generated/schema';

import { clampDate, splitDateRange, type DateRange } from './date-ranges';
import { useBookableRange } from './use-bookable-range';

const maxDaysPerRequest = 62;

interface AvailabilitySource {
  /** Identifies the services and staff that `listDates` and `listSlots` query. */
  cacheKey: unknown;
  listDates: (range: DateRange) => Promise<LocalDate[]>;
  listSlots: (date: LocalDate) => Promise<Slot[]>;
}

export interface Availability {
  /** Every bookable date that has a slot. */
  dates?: LocalDate[];
  /** The chosen date, or else the first one that has a slot. */
  date?: LocalDate;
  slots?: Slot[];
  error?: ApiError;
  refresh: () => Promise<unknown>;
}

export function useAvailability(source: AvailabilitySource, chosenDate?: LocalDate): Availability {
  const bookableRange = useBookableRange();
  const datesQuery = useSWR(['dates', source.cacheKey, bookableRange], async () => {
    const ranges = splitDateRange(bookableRange, maxDaysPerRequest);
    return (await Promise.all(ranges.map(source.listDates))).flat();
  });
  const dates = datesQuery.data;
  const date = chosenDate
    ? clampDate(chosenDate, bookableRange)
    : dates && (dates[0] ?? bookableRange.from);
  const slotsQuery = useSWR(date ? { date, sourceKey: source.cacheKey } : null, (key) =>
    source.listSlots(key.date),
  );

  return {
    dates,
    date,
    slots: slotsQuery.data,
    error: datesQuery.error ?? slotsQuery.error,
    refresh: () => Promise.all([datesQuery.mutate(), slotsQuery.mutate()]),
  };
}
