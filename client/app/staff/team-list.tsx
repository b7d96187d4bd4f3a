import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, EmptyState, ListCard, ListRow, QueryView, SectionHeader } from '@/components';
import { useAppNavigation } from '@/hooks';
import { useListStaffQuery, type StaffMember } from '@/services/api/generated/api';

import { MemberBadge } from './member-badge';
import { useRoles } from './use-roles';

interface TeamListProps {
  selectedStaffId?: string;
  onSelect: (staffId: string) => void;
}

export function TeamList({ selectedStaffId, onSelect }: TeamListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListStaffQuery();
  const { findRole } = useRoles();

  function renderMember(member: StaffMember): ReactNode {
    return (
      <ListRow
        key={member.id}
        leading={<Avatar name={member.name} tone={member.isActive ? member.color : 'neutral'} />}
        title={member.name}
        subtitle={findRole(member.roleId)?.name}
        trailing={member.isActive && <MemberBadge member={member} />}
        hasChevron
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

  return <QueryView query={query}>{renderTeam}</QueryView>;
}
