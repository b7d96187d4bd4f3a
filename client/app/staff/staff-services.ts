import type { Service } from '@/services/api/generated/api';

export function isPerformedBy(service: Service, staffId: string): boolean {
  return service.isForAllStaff || service.staff.some((terms) => terms.staffId === staffId);
}
