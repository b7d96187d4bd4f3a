import { useEffect, useMemo, type ReactNode } from 'react';

import { getWeekStart, shiftDate, type LocalDate } from '@kavua/common/local-date';
import { getWeekRange } from '@/app/calendar/use-calendar-week';
import { clientDirectoryApi } from '@/app/clients/use-client-directory';
import { useToday } from '@/hooks';
import {
  useGetBusinessQuery,
  useGetCalendarQuery,
  useGetSessionQuery,
  useListServicesQuery,
  useListStaffQuery,
  type Calendar,
} from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';
import {
  getWeekSlot,
  persistedWeekOffsets,
  persistQuery,
  type CacheSlot,
} from '@/store/offline-cache';

// `RealtimeSync` refetches after each resume and reconnect; a second trigger would repeat that.
const prefetchOptions = { refetchOnFocus: false, refetchOnReconnect: false };

function usePersistedValue(
  slot: CacheSlot,
  endpointName: string,
  value: unknown,
  arg?: unknown,
): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (value) dispatch(persistQuery({ slot, query: { endpointName, arg, value } }));
  }, [arg, dispatch, endpointName, slot, value]);
}

/** A note can hold health details, and the cache storage is not encrypted. */
function removeNotes(calendar: Calendar): Calendar {
  const appointments = calendar.appointments.map((appointment) => ({ ...appointment, note: '' }));
  return { ...calendar, appointments };
}

function PersistedWeek({ weekStart }: { weekStart: LocalDate }): ReactNode {
  const range = useMemo(() => getWeekRange(weekStart), [weekStart]);
  const { currentData } = useGetCalendarQuery(range, prefetchOptions);
  const calendar = useMemo(() => currentData && removeNotes(currentData), [currentData]);
  usePersistedValue(getWeekSlot(weekStart), 'getCalendar', calendar, range);
  return null;
}

/** Prefetches the queries that must open offline, and persists each new result. */
export function OfflineCacheSync(): ReactNode {
  const currentWeekStart = getWeekStart(useToday());
  const clientsQuery = clientDirectoryApi.useListAllClientsQuery(undefined, prefetchOptions);
  usePersistedValue('session', 'getSession', useGetSessionQuery().currentData);
  usePersistedValue('business', 'getBusiness', useGetBusinessQuery().currentData);
  usePersistedValue('staff', 'listStaff', useListStaffQuery().currentData);
  usePersistedValue('services', 'listServices', useListServicesQuery().currentData);
  usePersistedValue('clients', 'listAllClients', clientsQuery.currentData);

  return persistedWeekOffsets
    .map((offset) => shiftDate(currentWeekStart, offset * 7))
    .map((weekStart) => <PersistedWeek key={weekStart} weekStart={weekStart} />);
}
