import { useStaff } from '@/hooks';
import type { Appointment } from '@/services/api/generated/api';

export function useStaffNames({ items }: Appointment): string[] {
  const { staffById } = useStaff();
  return [...new Set(items.flatMap((item) => staffById.get(item.staffId)?.name ?? []))];
}
