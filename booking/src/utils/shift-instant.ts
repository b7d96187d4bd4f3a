import type { Instant } from '@/api/generated/schema';

export function shiftInstant(instant: Instant, minuteCount: number): Instant {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}
