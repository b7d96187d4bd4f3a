import type { OfferStatus, WaitlistEntry, WaitlistOffer } from '@/services/api/generated/api';

import { groupEntries } from './waitlist-groups';

const today = '2027-01-12';

function createEntry(id: string, overrides: Partial<WaitlistEntry> = {}): WaitlistEntry {
  return {
    id,
    clientId: id,
    clientName: id,
    serviceId: 'gel',
    serviceName: 'Gel manicure',
    dateFrom: '2027-01-13',
    dateTo: '2027-01-15',
    status: 'waiting',
    offers: [],
    ...overrides,
  };
}

function createOffer(status: OfferStatus, date: string): WaitlistOffer {
  return {
    id: 'offer',
    status,
    date,
    startMinute: 900,
    staffName: 'Maya',
    createdAt: '',
    expiresAt: '',
  };
}

function listGroups(entries: WaitlistEntry[]): string[] {
  return groupEntries(entries, today).map(
    (group) => `${group.date} ${group.entries.map((entry) => entry.id)}`,
  );
}

test('lists an entry under the date offered to the entry before it', () => {
  const offered = createEntry('gili', {
    status: 'offered',
    offers: [createOffer('pending', '2027-01-14')],
  });

  expect(listGroups([offered, createEntry('adi')])).toEqual(['2027-01-14 gili,adi']);
});

test('separates services', () => {
  expect(listGroups([createEntry('gili'), createEntry('tom', { serviceId: 'fade' })])).toEqual([
    '2027-01-13 gili',
    '2027-01-13 tom',
  ]);
});

test('lists a waiting entry under today after its offered date has passed', () => {
  const entry = createEntry('gili', {
    dateFrom: '2027-01-10',
    offers: [createOffer('expired', '2027-01-11')],
  });

  expect(listGroups([entry])).toEqual(['2027-01-12 gili']);
});

test('lists past dates last', () => {
  const expired = createEntry('tom', {
    status: 'expired',
    dateFrom: '2027-01-10',
    dateTo: '2027-01-11',
  });

  expect(listGroups([expired, createEntry('adi')])).toEqual(['2027-01-13 adi', '2027-01-11 tom']);
});
