import { getStaffTerms, isPerformedBy } from '@/app/services/service-catalog';
import { useHasPermission, useMembership, useServices, useStaff } from '@/hooks';
import type { AppointmentItemInput, Service, StaffMember } from '@/services/api/generated/api';

import type { ItemDraft } from './form-values';

interface ItemDrafts {
  /** While true, the functions know of no service or staff member. */
  isLoading: boolean;
  /** Returns the members who perform the service and whose calendar the user can book. */
  listStaffChoices: (serviceId: string) => StaffMember[];
  /** Assigns the first possible member of `preferredStaffIds`, else any. Null if there is none. */
  createItem: (service: Service, preferredStaffIds: (string | undefined)[]) => ItemDraft | null;
  /** Returns those of `items` that can still be booked, at today's terms and with `staffId` if possible. */
  repeatItems: (items: AppointmentItemInput[], staffId?: string) => ItemDraft[];
  /** Keeps the item's price and duration unless the two members' terms differ, as the server does. */
  reassignItem: (item: ItemDraft, staffId: string) => ItemDraft;
}

/** Returns the functions that build the form's items from the service catalog. */
export function useItemDrafts(): ItemDrafts {
  const { servicesById, isLoading: areServicesLoading } = useServices();
  const { bookableStaff, isLoading: isStaffLoading } = useStaff();
  const ownStaffId = useMembership().staffId;
  const canBookAllStaff = useHasPermission('calendar.all');

  function listStaffChoices(serviceId: string): StaffMember[] {
    const service = servicesById.get(serviceId);
    if (!service || service.isArchived) return [];
    return bookableStaff.filter(
      ({ id }) => isPerformedBy(service, id) && (canBookAllStaff || id === ownStaffId),
    );
  }

  const createItem: ItemDrafts['createItem'] = (service, preferredStaffIds) => {
    const choiceIds = listStaffChoices(service.id).map((member) => member.id);
    const staffId = [...preferredStaffIds, ownStaffId, ...choiceIds].find(
      (id) => id && choiceIds.includes(id),
    );
    if (!staffId) return null;
    const terms = getStaffTerms(service, staffId);
    return { serviceId: service.id, serviceName: service.name, staffId, ...terms };
  };

  function repeatItems(items: AppointmentItemInput[], staffId?: string): ItemDraft[] {
    return items.flatMap((item) => {
      const service = servicesById.get(item.serviceId);
      const draft = service && createItem(service, [staffId, item.staffId]);
      return draft ? { ...draft, isUsual: true } : [];
    });
  }

  function reassignItem(item: ItemDraft, staffId: string): ItemDraft {
    const service = servicesById.get(item.serviceId);
    if (!service) return item;
    const oldTerms = getStaffTerms(service, item.staffId);
    const newTerms = getStaffTerms(service, staffId);
    const hasSameTerms =
      oldTerms.priceAgorot === newTerms.priceAgorot &&
      oldTerms.durationMinutes === newTerms.durationMinutes;
    return { ...item, staffId, ...(!hasSameTerms && newTerms) };
  }

  return {
    isLoading: areServicesLoading || isStaffLoading,
    listStaffChoices,
    createItem,
    repeatItems,
    reassignItem,
  };
}
