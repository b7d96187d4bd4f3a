import type {
  FormSubmission,
  Link,
  LinkedDeposit,
  LinkedReceipt,
  LinkForm,
  LocalDate,
  ManagedAppointment,
  MarketingConsent,
  OfferAcceptanceInput,
  PublicBookingResult,
  PublicOffer,
  RescheduleInput,
  Slot,
} from './generated/schema';
import { sendRequest } from './send-request';
import { syncServerClock } from './server-clock';

export function getLink(token: string): Promise<Link> {
  return sendRequest('GET', `/public/links/${token}`);
}

export function getManagedAppointment(token: string): Promise<ManagedAppointment> {
  return sendRequest<ManagedAppointment>('GET', `/public/links/${token}/appointment`).then(
    syncServerClock,
  );
}

export function getCalendarFilePath(token: string): string {
  return `/public/links/${token}/appointment.ics`;
}

export function confirmArrival(token: string): Promise<ManagedAppointment> {
  return sendRequest('POST', `/public/links/${token}/confirmation`);
}

export function cancelManagedAppointment(token: string): Promise<ManagedAppointment> {
  return sendRequest('POST', `/public/links/${token}/cancellation`);
}

export function listRescheduleDates(
  token: string,
  from: LocalDate,
  to: LocalDate,
): Promise<LocalDate[]> {
  return sendRequest('GET', `/public/links/${token}/available-dates`, { params: { from, to } });
}

export function listRescheduleSlots(token: string, date: LocalDate): Promise<Slot[]> {
  return sendRequest('GET', `/public/links/${token}/slots`, { params: { date } });
}

export function rescheduleAppointment(
  token: string,
  data: RescheduleInput,
): Promise<ManagedAppointment> {
  return sendRequest('PUT', `/public/links/${token}/start-time`, { data });
}

export function getLinkedDeposit(token: string): Promise<LinkedDeposit> {
  return sendRequest('GET', `/public/links/${token}/deposit`);
}

export function claimDepositPaid(token: string): Promise<LinkedDeposit> {
  return sendRequest('POST', `/public/links/${token}/deposit-claim`);
}

export function getLinkForm(token: string): Promise<LinkForm> {
  return sendRequest('GET', `/public/links/${token}/form`);
}

export function signLinkForm(token: string, data: FormSubmission): Promise<void> {
  return sendRequest('POST', `/public/links/${token}/form`, { data });
}

export function getOffer(token: string): Promise<PublicOffer> {
  return sendRequest<PublicOffer>('GET', `/public/links/${token}/offer`).then(syncServerClock);
}

export function acceptOffer(
  token: string,
  data: OfferAcceptanceInput,
): Promise<PublicBookingResult> {
  return sendRequest('POST', `/public/links/${token}/offer/acceptance`, { data });
}

export function declineOffer(token: string): Promise<PublicOffer> {
  return sendRequest('POST', `/public/links/${token}/offer/decline`);
}

export function getMarketingConsent(token: string): Promise<MarketingConsent> {
  return sendRequest('GET', `/public/links/${token}/opt-out`);
}

export function optOutOfMarketing(token: string): Promise<MarketingConsent> {
  return sendRequest('POST', `/public/links/${token}/opt-out`);
}

export function getLinkedReceipt(token: string): Promise<LinkedReceipt> {
  return sendRequest('GET', `/public/links/${token}/receipt`);
}

export function getReceiptFilePath(token: string): string {
  return `/public/links/${token}/receipt.pdf`;
}
