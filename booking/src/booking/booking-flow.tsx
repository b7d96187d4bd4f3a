import { lazy, type ComponentType, type ReactElement } from 'react';
import useSWR from 'swr';
import useSessionStorageState from 'use-session-storage-state';
import { Route, Switch } from 'wouter';

import { loadBookingApi } from '@/api/load-booking-api';
import { usePrefetch } from '@/hooks/use-prefetch';
import { ProfileContext } from '@/hooks/use-profile';
import { QueryFallback } from '@/layout/query-fallback';

import { createDraft } from './draft';
import { isSlotForSelection, resolveSelection, toServiceChoices } from './selection';
import { ServicesStep } from './services/services-step';
import { BookingContext, type Booking } from './use-booking';

const loadLaterSteps = (): Promise<{ default: ComponentType }> => import('./later-steps');
const LaterSteps = lazy(loadLaterSteps);

/** The routes under `/book/{slug}`. */
export function BookingFlow({ slug }: { slug: string }): ReactElement {
  const businessQuery = useSWR(
    `business:${slug}`,
    async () => (await loadBookingApi()).getPublicBusiness(slug),
    { revalidateIfStale: false },
  );
  const [draft, setDraft] = useSessionStorageState(`draft:${slug}`, { defaultValue: createDraft });
  usePrefetch(loadLaterSteps);

  const business = businessQuery.data;
  if (!business) return <QueryFallback query={businessQuery} />;

  // A stored draft can be older than the business's current services and staff.
  const selection = resolveSelection(business, draft.items);
  const slot = draft.slot && isSlotForSelection(selection, draft.slot) ? draft.slot : undefined;
  const booking: Booking = {
    business,
    selection,
    hasRemovedService: selection.length < draft.items.length,
    draft: { ...draft, items: toServiceChoices(selection), slot },
    refreshBusiness: () => void businessQuery.mutate(),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    resetDraft: () =>
      setDraft(({ phone, verification }) => ({ ...createDraft(), phone, verification })),
  };

  return (
    <ProfileContext value={business.profile}>
      <BookingContext value={booking}>
        <Switch>
          <Route path="/" component={ServicesStep} />
          <Route component={LaterSteps} />
        </Switch>
      </BookingContext>
    </ProfileContext>
  );
}
