import { useMemo } from 'react';

import { useListStaffQuery, type StaffMember } from '@/services/api/generated/api';

interface StaffDirectory {
  activeStaff: StaffMember[];
  /** The active members who have a calendar column. */
  bookableStaff: StaffMember[];
  /** Includes deactivated members, whom past records still name. */
  staffById: Map<string, StaffMember>;
  isLoading: boolean;
}

/** Returns the business's staff. The collections are empty until they load. */
export function useStaff(): StaffDirectory {
  const { data, isLoading } = useListStaffQuery();

  return useMemo(() => {
    const allStaff = data ?? [];
    const activeStaff = allStaff.filter((member) => member.isActive);
    return {
      activeStaff,
      bookableStaff: activeStaff.filter((member) => member.isBookable),
      staffById: new Map(allStaff.map((member) => [member.id, member])),
      isLoading,
    };
  }, [data, isLoading]);
}
