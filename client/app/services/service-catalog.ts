import { staffColors } from '@kavua/common/design-tokens';
import type { ServiceInput } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

export interface ServiceGroup<Item> {
  /** Empty for services without a category. */
  category: string;
  tone: ToneName;
  services: Item[];
}

export function listCategories(services: ServiceInput[]): string[] {
  return [...new Set(services.map((service) => service.category))].filter(Boolean);
}

/** Groups services in order of each category's first use, with uncategorized ones last. */
export function groupByCategory<Item extends ServiceInput>(services: Item[]): ServiceGroup<Item>[] {
  return [...listCategories(services), '']
    .map((category, index) => ({
      category,
      tone: staffColors[index % staffColors.length],
      services: services.filter((service) => service.category === category),
    }))
    .filter((group) => group.services.length > 0);
}

export function isPerformedBy(service: ServiceInput, staffId: string): boolean {
  return service.isForAllStaff || service.staff.some((entry) => entry.staffId === staffId);
}

/** Returns the price and duration of `service` with a staff member: their own, if they have any. */
export function getStaffTerms(
  service: ServiceInput,
  staffId?: string,
): Pick<ServiceInput, 'priceAgorot' | 'durationMinutes'> {
  const entry = service.staff.find((candidate) => candidate.staffId === staffId);
  return {
    priceAgorot: entry?.priceAgorot ?? service.priceAgorot,
    durationMinutes: entry?.durationMinutes ?? service.durationMinutes,
  };
}

export function searchServices<Item extends ServiceInput>(
  services: Item[],
  searchText: string,
): Item[] {
  const term = searchText.trim().toLowerCase();
  return services.filter(({ name, category }) =>
    `${name} ${category}`.toLowerCase().includes(term),
  );
}
