import type {
  PublicBusiness,
  PublicService,
  PublicServiceStaff,
  ServiceChoice,
  Slot,
} from '@/api/generated/schema';
import type { AppointmentSummary } from '@/components/appointment-card';
import { shiftInstant } from '@/utils/shift-instant';
import { sumBy } from '@/utils/sum-by';

export const maxServiceCount = 5;

export interface SelectedService {
  service: PublicService;
  /** Undefined for anyone. */
  staffId?: string;
}

export interface Quote {
  /** The lowest price among the staff who could be booked, like `durationMinutes`. */
  priceAgorot: number;
  hasPriceRange: boolean;
  durationMinutes: number;
  depositAgorot: number;
}

/** Drops services that the business no longer offers, and staff who no longer perform them. */
export function resolveSelection(
  business: PublicBusiness,
  items: ServiceChoice[],
): SelectedService[] {
  return items.flatMap((item) => {
    const service = business.services.find(({ id }) => id === item.serviceId);
    if (!service) return [];
    const offering = service.staff.find(({ staffId }) => staffId === item.staffId);
    return { service, staffId: offering?.staffId };
  });
}

export function toServiceChoices(selection: SelectedService[]): ServiceChoice[] {
  return selection.map(({ service, staffId }) => ({ serviceId: service.id, staffId }));
}

/** Replaces "anyone" with the slot's staff, so that the reviewed price is the booked price. */
export function assignSlotStaff(selection: SelectedService[], slot: Slot): SelectedService[] {
  return selection.map(({ service }, index) => ({ service, staffId: slot.staffIds[index] }));
}

/** Reports whether the slot has one staff member for each service, who performs it. */
export function isSlotForSelection(selection: SelectedService[], slot: Slot): boolean {
  return (
    slot.staffIds.length === selection.length &&
    assignSlotStaff(selection, slot).every((selected) => listOfferings(selected).length > 0)
  );
}

export function getQuote(selection: SelectedService[]): Quote {
  const quotes = selection.map(getServiceQuote);
  return {
    priceAgorot: sumBy(quotes, (quote) => quote.priceAgorot),
    hasPriceRange: quotes.some((quote) => quote.hasPriceRange),
    durationMinutes: sumBy(quotes, (quote) => quote.durationMinutes),
    depositAgorot: sumBy(quotes, (quote) => quote.depositAgorot),
  };
}

export function getServiceQuote(selected: SelectedService): Quote {
  const offerings = listOfferings(selected);
  const priceAgorot = Math.min(...offerings.map((offering) => offering.priceAgorot));
  return {
    priceAgorot,
    hasPriceRange: offerings.some((offering) => offering.priceAgorot > priceAgorot),
    durationMinutes: Math.min(...offerings.map((offering) => offering.durationMinutes)),
    depositAgorot: Math.min(selected.service.depositAgorot, priceAgorot),
  };
}

export function getStaffName(business: PublicBusiness, staffId?: string): string {
  return business.staff.find(({ id }) => id === staffId)?.name ?? '';
}

export function formatServiceNames(selection: SelectedService[]): string {
  return selection.map(({ service }) => service.name).join(' + ');
}

export function summarizeSlot(
  business: PublicBusiness,
  selection: SelectedService[],
  slot: Slot,
): AppointmentSummary {
  return {
    startsAt: slot.startsAt,
    endsAt: shiftInstant(slot.startsAt, slot.durationMinutes),
    items: assignSlotStaff(selection, slot).map((selected) => ({
      ...getServiceQuote(selected),
      serviceId: selected.service.id,
      serviceName: selected.service.name,
      staffName: getStaffName(business, selected.staffId),
    })),
  };
}

function listOfferings({ service, staffId }: SelectedService): PublicServiceStaff[] {
  return service.staff.filter((offering) => !staffId || offering.staffId === staffId);
}
