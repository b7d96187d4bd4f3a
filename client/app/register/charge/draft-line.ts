import type { Appointment, SaleLineInput } from '@/services/api/generated/api';

/** A sale line being edited, with the name to show until the server has priced it. */
export interface DraftLine extends SaleLineInput {
  description: string;
  staffId: string;
}

export function listAppointmentLines(appointment: Appointment): DraftLine[] {
  return appointment.items.map((item) => ({
    kind: 'service',
    itemId: item.serviceId,
    description: item.serviceName,
    staffId: item.staffId,
    quantity: 1,
    unitPriceAgorot: item.priceAgorot,
  }));
}

export function toLineInput({ description, ...input }: DraftLine): SaleLineInput {
  return input;
}
