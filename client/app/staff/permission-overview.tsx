import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryView } from '@/components';
import { useStaff } from '@/hooks';
import { useListRolesQuery, type Permission, type Role } from '@/services/api/generated/api';

import { permissionItems } from './permissions';

/** Lists each permission with the active members whose role has it. */
export function PermissionOverview(): ReactNode {
  const { t } = useTranslation();
  const query = useListRolesQuery();
  const { activeStaff } = useStaff();

  function listMemberNames(roles: Role[], permission: Permission): string[] {
    const roleIds = roles
      .filter((role) => role.permissions.includes(permission))
      .map((role) => role.id);
    return activeStaff
      .filter((member) => roleIds.includes(member.roleId))
      .map((member) => member.name);
  }

  return (
    <QueryView query={query}>
      {(roles) => (
        <ListCard>
          {permissionItems.map(({ permission, textKey, icon }) => (
            <ListRow
              key={permission}
              icon={icon}
              tone="success"
              title={t(`staff.permissions.${textKey}.title`)}
              subtitle={listMemberNames(roles, permission).join(', ')}
            />
          ))}
        </ListCard>
      )}
    </QueryView>
  );
}
