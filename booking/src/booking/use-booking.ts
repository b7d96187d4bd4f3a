import { createContext } from 'react';

import type { PublicBusiness } from '@/api/generated/schema';
import { useRequiredContext } from '@/hooks/use-required-context';

import type { Draft } from './draft';
import type { SelectedService } from './selection';

export interface Booking {
  business: PublicBusiness;
  draft: Draft;
  /** The draft's items, with their services. */
  selection: SelectedService[];
  /** Whether the business has stopped offering a service that the visitor selected. */
  hasRemovedService: boolean;
  refreshBusiness: () => void;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Starts a new draft, in which the phone stays verified. */
  resetDraft: () => void;
}

export const BookingContext = createContext<Booking | null>(null);

export function useBooking(): Booking {
  return useRequiredContext(BookingContext, 'BookingContext');
}
