import type { ReactNode } from 'react';

import { QueryView, Screen } from '@/components';
import { useStaff } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListStaffQuery } from '@/services/api/generated/api';

import { MemberDetails } from './member-details';

export function StaffMemberScreen({ route }: ScreenProps<'StaffMember'>): ReactNode {
  const query = useListStaffQuery();
  const member = useStaff().staffById.get(route.params.staffId);

  return (
    <Screen>
      <QueryView query={query}>{() => member && <MemberDetails member={member} />}</QueryView>
    </Screen>
  );
}
