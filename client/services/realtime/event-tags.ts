import { addTagTypes } from '@/services/api/generated/api';

import type { RealtimeEventType } from './event-types';

export type Tag = (typeof addTagTypes)[number];

export const allTags: readonly Tag[] = addTagTypes;

/** The cache tags that each event makes stale. */
export const tagsByEventType: Record<RealtimeEventType, readonly Tag[]> = {
  // Events that occurred before the socket was ready are lost.
  ready: allTags,
  'appointment.changed': ['Appointments'],
  'waitlist.offer': ['Waitlist'],
  'message.status': ['Messages'],
  // The server also sends `appointment.changed` if a client's name or health alert changes.
  'client.changed': ['Clients', 'ClientDirectory'],
  'payment.changed': ['Payments'],
  'business.changed': ['Business', 'Services', 'Products', 'Appointments'],
  // Permissions filter the result of nearly every query.
  'access.changed': allTags,
};
