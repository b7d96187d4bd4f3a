import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components';
import { useAppNavigation, useServices } from '@/hooks';
import { useGetStaffHoursQuery, type StaffMember } from '@/services/api/generated/api';

import { isPerformedBy } from './staff-services';

/** Links to the hours and services that decide when and for what a member can be booked. */
export function AvailabilityCard({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const staffId = member.id;
  const { data: hours } = useGetStaffHoursQuery({ id: staffId });
  const { activeServices } = useServices();
  const performedCount = activeServices.filter((service) => isPerformedBy(service, staffId)).length;
  const servicesSummary =
    performedCount === activeServices.length
      ? t('staff.services.all')
      : t('staff.services.some', {
          performed: String(performedCount),
          total: String(activeServices.length),
        });

  return (
    <ListCard>
      <ListRow
        icon="clock"
        tone="success"
        title={t('staff.hours.title')}
        subtitle={hours && t(hours.hasOwnHours ? 'staff.hours.own' : 'staff.hours.shared')}
        onPress={() => navigation.navigate('StaffHours', { staffId })}
      />
      <ListRow
        icon="scissors"
        tone="violet"
        title={t('staff.services.title')}
        subtitle={servicesSummary}
        onPress={() => navigation.navigate('StaffServices', { staffId })}
      />
    </ListCard>
  );
}
