import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow, QueryView, Text, type IconName } from '@/components';
import { useAppNavigation, useStaff } from '@/hooks';
import { useListRolesQuery, type Role, type RoleKind } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

import { useRoles } from './use-roles';

const roleIcons: Record<RoleKind, { icon: IconName; tone: ToneName }> = {
  owner: { icon: 'key', tone: 'success' },
  receptionist: { icon: 'phone', tone: 'blue' },
  staff: { icon: 'scissors', tone: 'violet' },
  custom: { icon: 'shield', tone: 'orange' },
};

export function RoleList(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListRolesQuery();
  const { describeRole } = useRoles();
  const { activeStaff } = useStaff();

  function renderRole(role: Role): ReactNode {
    const count = activeStaff.filter((member) => member.roleId === role.id).length;
    return (
      <ListRow
        key={role.id}
        {...roleIcons[role.kind]}
        title={role.name}
        subtitle={describeRole(role)}
        trailing={count > 0 && <Badge label={t('staff.roles.memberCount', { count })} />}
        hasChevron
        onPress={() => navigation.navigate('EditRole', { roleId: role.id })}
      />
    );
  }

  return (
    <>
      <Text color="textSecondary">{t('staff.roles.baseline')}</Text>
      <QueryView query={query}>{(roles) => <ListCard>{roles.map(renderRole)}</ListCard>}</QueryView>
    </>
  );
}
