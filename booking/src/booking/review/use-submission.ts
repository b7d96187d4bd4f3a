import { t } from 'i18next';
import { useLocation } from 'wouter';

import { ApiError } from '@/api/api-error';
import { createPublicBooking, joinWaitlist } from '@/api/booking-api';
import type { FormSubmission } from '@/api/generated/schema';
import { getConfirmationPath } from '@/links/paths';
import { createIdempotencyKey } from '@/utils/create-idempotency-key';

import { assignSlotStaff, toServiceChoices } from '../selection';
import { useBooking } from '../use-booking';

/**
 * Returns the function that books the draft, or adds it to the waitlist. On failure it opens the step
 * where the visitor can recover, if there is one, and rejects.
 */
export function useSubmission(clientName: string): (form?: FormSubmission) => Promise<void> {
  const { selection, draft, refreshBusiness, updateDraft, resetDraft } = useBooking();
  const [, navigate] = useLocation();
  const { goal, slot, waitlistRequest, idempotencyKey } = draft;
  const phoneToken = draft.verification?.token ?? '';
  const client = { name: clientName, marketingOptIn: draft.marketingOptIn };

  async function submitDraft(form?: FormSubmission): Promise<void> {
    if (goal === 'waitlist' && waitlistRequest) {
      await joinWaitlist(phoneToken, { client, request: waitlistRequest });
      navigate('/joined', { replace: true });
    } else if (slot) {
      const items = toServiceChoices(assignSlotStaff(selection, slot));
      const input = { client, startsAt: slot.startsAt, items, form };
      const { linkToken } = await createPublicBooking(phoneToken, idempotencyKey, input);
      navigate(getConfirmationPath(linkToken), { replace: true });
      resetDraft();
    }
  }

  function handleError(error: ApiError): never {
    switch (error.code) {
      case 'slot_conflict':
        updateDraft({ slot: undefined, redirectReason: 'slotTaken' });
        break;
      case 'unauthenticated':
        updateDraft({ verification: undefined, redirectReason: 'verificationExpired' });
        break;
      case 'health_form_required':
        navigate('/health-form');
        break;
      case 'client_blocked':
        navigate('/call-us', { replace: true });
        break;
      case 'invalid_input':
        // A service or staff member may have been removed since the page loaded.
        refreshBusiness();
        break;
      case 'idempotency_key_reused':
        // An earlier request succeeded, its response was lost, and the draft has changed since.
        updateDraft({ idempotencyKey: createIdempotencyKey() });
        throw new ApiError({ code: error.code, message: t('review.alreadyBooked') });
    }
    throw error;
  }

  return (form) => submitDraft(form).catch(handleError);
}
