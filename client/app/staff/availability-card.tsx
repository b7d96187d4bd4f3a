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
  const { activeServices, isLoading } = useServices();

  function describeServices(): string {
    const performedServices = activeServices.filter((service) => isPerformedBy(service, staffId));
    if (activeServices.length === 0) return t('staff.services.empty');
    if (performedServices.length === activeServices.length) return t('staff.services.all');
    return t('staff.services.some', {
      performed: String(performedServices.length),
      total: String(activeServices.length),
    });
  }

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
        subtitle={isLoading ? undefined : describeServices()}
        onPress={() => navigation.navigate('StaffServices', { staffId })}
      />
    </ListCard>
  );
}
