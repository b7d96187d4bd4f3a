import useSWR, { type SWRResponse } from 'swr';

import type { ApiError } from '@/api/api-error';
import type { VerifiedClient } from '@/api/generated/schema';
import { loadBookingApi } from '@/api/load-booking-api';

import { useBooking } from './use-booking';

/** Loads the verified phone's clients, and forgets a verification that has expired. */
export function useVerifiedClients(): SWRResponse<VerifiedClient[], ApiError> {
  const { draft, updateDraft } = useBooking();
  const key = draft.verification && { phoneToken: draft.verification.token };
  return useSWR(
    key,
    async ({ phoneToken }) => (await loadBookingApi()).listVerifiedClients(phoneToken),
    {
      onError(error: ApiError) {
        if (error.code === 'unauthenticated') {
          updateDraft({ verification: undefined, redirectReason: 'verificationExpired' });
        }
      },
    },
  );
}
