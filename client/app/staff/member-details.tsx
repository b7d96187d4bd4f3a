import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, Column, IconButton, Row, Text } from '@/components';
import { useAppNavigation, useHasPermission, useMembership } from '@/hooks';
import type { StaffMember } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { AccessCard } from './access-card';
import { AvailabilityCard } from './availability-card';
import { MemberBadge } from './member-badge';
import { ReassignmentList } from './reassignment-list';
import { StatusControl } from './status-control';
import { useRoles } from './use-roles';

export function MemberDetails({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSeeAllCalendars = useHasPermission('calendar.all');
  const isSelf = useMembership().staffId === member.id;
  const { findRole, canManageRole } = useRoles();
  const role = findRole(member.roleId);
  const canManage = role !== undefined && canManageRole(role);

  return (
    <>
      <Row style={{ paddingVertical: spacing.small }}>
        <Avatar name={member.name} tone={member.color} size={64} />
        <Column gap={spacing.tiny} isFlexible>
          <Text role="heading" preset="title">
            {member.name}
          </Text>
          <Row gap={spacing.small} canWrap>
            <Text color="textSecondary">{role?.name}</Text>
            <MemberBadge member={member} />
          </Row>
        </Column>
        {canManage && (
          <IconButton
            icon="edit-2"
            label={t('common.edit')}
            onPress={() => navigation.navigate('EditStaffMember', { staffId: member.id })}
          />
        )}
      </Row>
      {role && !canManage && (
        <Banner tone="neutral" icon="lock" message={t('staff.notManageable')} />
      )}
      {canManage && member.isActive && member.isBookable && <AvailabilityCard member={member} />}
      {canManage && member.isActive && !isSelf && <AccessCard member={member} />}
      {canManage && !isSelf && <StatusControl member={member} />}
      {!member.isActive && canSeeAllCalendars && <ReassignmentList staffId={member.id} />}
    </>
  );
}
