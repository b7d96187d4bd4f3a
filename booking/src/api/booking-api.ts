import type {
  BlankForm,
  BookingCodeInput,
  LocalDate,
  PhoneVerification,
  PhoneVerificationInput,
  PublicBookingInput,
  PublicBookingResult,
  PublicBusiness,
  PublicDateQuery,
  PublicSlotQuery,
  PublicWaitlistInput,
  Slot,
  VerifiedClient,
} from './generated/schema';
import { getBearerHeader, sendRequest } from './send-request';

export function getPublicBusiness(slug: string): Promise<PublicBusiness> {
  return sendRequest('GET', `/public/businesses/${slug}`);
}

export function listPublicDates(slug: string, data: PublicDateQuery): Promise<LocalDate[]> {
  return sendRequest('POST', `/public/businesses/${slug}/available-dates`, { data });
}

export function listPublicSlots(slug: string, data: PublicSlotQuery): Promise<Slot[]> {
  return sendRequest('POST', `/public/businesses/${slug}/slots`, { data });
}

export function requestBookingCode(slug: string, data: BookingCodeInput): Promise<void> {
  return sendRequest('POST', `/public/businesses/${slug}/codes`, { data });
}

export function verifyBookingCode(
  slug: string,
  data: PhoneVerificationInput,
): Promise<PhoneVerification> {
  return sendRequest('POST', `/public/businesses/${slug}/verifications`, { data });
}

export function listVerifiedClients(phoneToken: string): Promise<VerifiedClient[]> {
  return sendRequest('GET', '/public/clients', { headers: getBearerHeader(phoneToken) });
}

export function createPublicBooking(
  phoneToken: string,
  idempotencyKey: string,
  data: PublicBookingInput,
): Promise<PublicBookingResult> {
  const headers = { ...getBearerHeader(phoneToken), 'Idempotency-Key': idempotencyKey };
  return sendRequest('POST', '/public/bookings', { data, headers });
}

export function getPublicForm(slug: string): Promise<BlankForm> {
  return sendRequest('GET', `/public/businesses/${slug}/form`);
}

export function joinWaitlist(phoneToken: string, data: PublicWaitlistInput): Promise<void> {
  return sendRequest('POST', '/public/waitlist', { data, headers: getBearerHeader(phoneToken) });
}
