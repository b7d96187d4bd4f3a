import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, SegmentedControl, SplitView } from '@/components';
import { useMembership, useStaff } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useIsTablet } from '@/theme';

import { MemberDetails } from './member-details';
import { PermissionOverview } from './permission-overview';
import { RoleList } from './role-list';
import { TeamList } from './team-list';

const tabs = ['team', 'roles'] as const;

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [tab, setTab] = useState<(typeof tabs)[number]>('team');
  const [selectedStaffId, setSelectedStaffId] = useState(useMembership().staffId);
  const selectedMember = useStaff().staffById.get(selectedStaffId);
  const isTeamTab = tab === 'team';

  function openMember(staffId: string): void {
    if (isTablet) setSelectedStaffId(staffId);
    else navigation.navigate('StaffMember', { staffId });
  }

  const list = (
    <Screen
      title={t('staff.title')}
      actions={
        <IconButton
          icon="plus"
          tone="primary"
          label={t(isTeamTab ? 'staff.addMember' : 'staff.roles.add')}
          onPress={() => navigation.navigate(isTeamTab ? 'EditStaffMember' : 'EditRole')}
        />
      }
      toolbar={
        <SegmentedControl
          options={tabs.map((value) => ({ value, label: t(`staff.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      {isTeamTab ? (
        <TeamList selectedStaffId={isTablet ? selectedStaffId : undefined} onSelect={openMember} />
      ) : (
        <RoleList />
      )}
    </Screen>
  );

  const detail = isTeamTab ? (
    <Screen header="none" hasOfflineBanner={false}>
      {selectedMember && <MemberDetails key={selectedMember.id} member={selectedMember} />}
    </Screen>
  ) : (
    <Screen header="tab" title={t('staff.roles.overview')} hasOfflineBanner={false}>
      <PermissionOverview />
    </Screen>
  );

  return <SplitView list={list} detail={detail} />;
}
