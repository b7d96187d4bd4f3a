import type { Slot } from '@/api/generated/schema';

const dayParts = [
  { name: 'morning', startMinute: 0, endMinute: 12 * 60 },
  { name: 'afternoon', startMinute: 12 * 60, endMinute: 17 * 60 },
  { name: 'evening', startMinute: 17 * 60, endMinute: Infinity },
] as const;

interface SlotGroup {
  name: 'recommended' | (typeof dayParts)[number]['name'];
  slots: Slot[];
}

/** Puts each slot in exactly one group: the recommended ones first, then by part of the day. */
export function groupSlots(slots: Slot[]): SlotGroup[] {
  const otherSlots = slots.filter((slot) => !slot.isRecommended);
  const groups: SlotGroup[] = [
    { name: 'recommended', slots: slots.filter((slot) => slot.isRecommended) },
    ...dayParts.map(({ name, startMinute, endMinute }) => ({
      name,
      slots: otherSlots.filter(
        (slot) => slot.startMinute >= startMinute && slot.startMinute < endMinute,
      ),
    })),
  ];
  return groups.filter((group) => group.slots.length > 0);
}
