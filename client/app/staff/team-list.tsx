import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListCard, ListRow, QueryView, SectionHeader } from '@/components';
import { useAppNavigation } from '@/hooks';
import { useListStaffQuery, type StaffMember } from '@/services/api/generated/api';

import { MemberBadge } from './member-badge';
import { ResendInvitationButton } from './resend-invitation-button';
import { useRoles } from './use-roles';

interface TeamListProps {
  selectedStaffId?: string;
  onSelect: (staffId: string) => void;
}

interface MemberRowProps {
  member: StaffMember;
  isSelected: boolean;
  onPress: () => void;
}

function MemberRow({ member, isSelected, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { findRole, canManageRole } = useRoles();
  const { name, color, isActive, invitedAddress, isInvitationExpired } = member;
  const role = findRole(member.roleId);
  const sharedProps = {
    leading: <Avatar name={name} tone={isActive ? color : 'neutral'} />,
    title: name,
    isSelected,
    onPress,
  };

  if (invitedAddress && isInvitationExpired && role && canManageRole(role)) {
    return (
      <ListRow
        {...sharedProps}
        subtitle={t('staff.states.invitationExpired')}
        action={<ResendInvitationButton member={member} invitedAddress={invitedAddress} />}
      />
    );
  }
  return (
    <ListRow
      {...sharedProps}
      subtitle={role?.name}
      trailing={isActive && <MemberBadge member={member} />}
      hasChevron
    />
  );
}

export function TeamList({ selectedStaffId, onSelect }: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListStaffQuery();
  // A row's subtitle and action depend on its member's role.
  const currentData = useRoles().isLoading ? undefined : query.currentData;

  function renderMember(member: StaffMember): ReactNode {
    return (
      <MemberRow
        key={member.id}
        member={member}
        isSelected={member.id === selectedStaffId}
        onPress={() => onSelect(member.id)}
      />
    );
  }

  function renderTeam(members: StaffMember[]): ReactNode {
    const deactivatedMembers = members.filter((member) => !member.isActive);
    return (
      <>
        <ListCard>{members.filter((member) => member.isActive).map(renderMember)}</ListCard>
        {members.length === 1 && (
          <EmptyState
            isCompact
            icon="users"
            title={t('staff.soloTitle')}
            message={t('staff.soloMessage')}
            action={{
              label: t('staff.addMember'),
              onPress: () => navigation.navigate('EditStaffMember'),
            }}
          />
        )}
        {deactivatedMembers.length > 0 && (
          <>
            <SectionHeader title={t('staff.deactivatedSection')} />
            <ListCard>{deactivatedMembers.map(renderMember)}</ListCard>
          </>
        )}
      </>
    );
  }

  return <QueryView query={{ ...query, currentData }}>{renderTeam}</QueryView>;
}
