import type {
  LocalDate,
  PhoneVerification,
  ServiceChoice,
  Slot,
  WaitlistRequest,
} from '@/api/generated/schema';
import { createIdempotencyKey } from '@/utils/create-idempotency-key';

/** Everything that a visitor has chosen or typed. It lives in the tab's session storage. */
export interface Draft {
  /** The flow that continues after phone verification. */
  goal: 'booking' | 'waitlist' | 'rebooking';
  items: ServiceChoice[];
  date?: LocalDate;
  slot?: Slot;
  waitlistRequest?: WaitlistRequest;
  name: string;
  phone: string;
  verification?: PhoneVerification;
  /** The chosen client of the verified phone: null for a new one, undefined before any choice. */
  clientId?: string | null;
  marketingOptIn: boolean;
  idempotencyKey: string;
  /** Why the visitor was sent back to an earlier step. */
  redirectReason?: 'slotTaken' | 'verificationExpired';
}

export function createDraft(): Draft {
  return {
    goal: 'booking',
    items: [],
    name: '',
    phone: '',
    marketingOptIn: false,
    idempotencyKey: createIdempotencyKey(),
  };
}

/** Returns the step at which the visitor chose the draft's goal. */
export function getGoalPath({ goal }: Draft): string {
  return { booking: '/time', waitlist: '/waitlist', rebooking: '/' }[goal];
}

/** Returns the step that follows the phone's verification. */
export function getVerifiedPath({ goal }: Draft): string {
  return goal === 'rebooking' ? '/' : '/review';
}

/** Reports whether the draft has the services and the time that its goal needs. */
export function isGoalComplete({ goal, items, slot, waitlistRequest }: Draft): boolean {
  if (goal === 'rebooking') return true;
  return items.length > 0 && !!(goal === 'booking' ? slot : waitlistRequest);
}
