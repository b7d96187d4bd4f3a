import type { LocalDate } from '@kavua/common/local-date';
import type { WaitlistEntry, WaitlistOffer } from '@/services/api/generated/api';

export interface WaitlistGroup {
  date: LocalDate;
  serviceId: string;
  serviceName: string;
  /** In FIFO order. */
  entries: WaitlistEntry[];
}

export function isActive(entry: WaitlistEntry): boolean {
  return entry.status === 'waiting' || entry.status === 'offered';
}

/** Returns the latest offer, if it still describes the entry. */
export function getCurrentOffer(entry: WaitlistEntry, today: LocalDate): WaitlistOffer | undefined {
  const offer = entry.offers.at(0);
  if (!offer) return undefined;
  return offer.status === 'accepted' || (isActive(entry) && offer.date >= today)
    ? offer
    : undefined;
}

/** Returns the dates that an entry can be listed under: its offer's, or those that it has left. */
export function getListedRange(entry: WaitlistEntry, today: LocalDate): [LocalDate, LocalDate] {
  const offer = getCurrentOffer(entry, today);
  if (offer) return [offer.date, offer.date];
  if (entry.dateTo < today) return [entry.dateTo, entry.dateTo];
  return [entry.dateFrom > today ? entry.dateFrom : today, entry.dateTo];
}

/**
 * Groups FIFO-ordered entries by date and service, with past dates last. An entry for several dates joins
 * an earlier entry's group if it can, since both wait for the same time.
 */
export function groupEntries(entries: WaitlistEntry[], today: LocalDate): WaitlistGroup[] {
  const groups: WaitlistGroup[] = [];
  for (const entry of entries) {
    const { serviceId, serviceName } = entry;
    const [firstDate, lastDate] = getListedRange(entry, today);
    const group = groups.find(
      (candidate) =>
        candidate.serviceId === serviceId &&
        candidate.date >= firstDate &&
        candidate.date <= lastDate,
    );
    if (group) group.entries.push(entry);
    else groups.push({ date: firstDate, serviceId, serviceName, entries: [entry] });
  }
  groups.sort((first, second) => first.date.localeCompare(second.date));
  return [
    ...groups.filter(({ date }) => date >= today),
    ...groups.filter(({ date }) => date < today).reverse(),
  ];
}
