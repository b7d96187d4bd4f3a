import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconCircle, type Option } from '@/components';
import { useStaff } from '@/hooks';
import type { StaffMember } from '@/services/api/generated/api';

import { wholeBusinessValue } from './time-off-form';

/** A staff member's avatar, or without `member` the whole business's icon. */
export function ScheduleAvatar({ member }: { member?: StaffMember }): ReactNode {
  if (!member) return <IconCircle name="home" tone="success" />;
  return <Avatar name={member.name} tone={member.color} />;
}

/** Returns the whole business and each member with a calendar. */
export function useStaffOptions(): Option<string>[] {
  const { t } = useTranslation();
  return [undefined, ...useStaff().bookableStaff].map((member) => ({
    value: member?.id ?? wholeBusinessValue,
    label: member?.name ?? t('timeOff.wholeBusiness'),
    leading: <ScheduleAvatar member={member} />,
  }));
}
