import { useMemo, useSyncExternalStore } from 'react';

import { toLocalDateTime, type LocalDate } from '@kavua/common/local-date';

import { useBusiness } from './use-business';
import { useDevice } from './use-device';

const minuteMs = 60_000;

// Every time zone's midnight falls on a quarter hour.
const dateResolutionMs = 15 * minuteMs;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Returns epoch milliseconds rounded down to `resolutionMs`, and re-renders when that changes. */
export function useNow(resolutionMs = minuteMs): number {
  const { clock } = useDevice();
  return useSyncExternalStore(
    subscribeToTicks,
    () => Math.floor(clock.getTime() / resolutionMs) * resolutionMs,
  );
}

/** Returns the current date in the business's time zone. */
export function useToday(): LocalDate {
  const now = useNow(dateResolutionMs);
  const { timeZone } = useBusiness().profile;
  return useMemo(() => toLocalDateTime(now, timeZone).date, [now, timeZone]);
}
