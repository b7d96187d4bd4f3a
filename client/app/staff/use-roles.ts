import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { useMembership } from '@/hooks';
import { useListRolesQuery, type Role } from '@/services/api/generated/api';

import { permissionItems } from './permissions';

interface RoleDirectory {
  /** Empty until the roles load. */
  roles: Role[];
  isLoading: boolean;
  findRole: (roleId: string) => Role | undefined;
  /** Reports whether the user has every permission of `role`, and so may assign it and edit its members. */
  canManageRole: (role: Role) => boolean;
  describeRole: (role: Role) => string;
}

export function useRoles(): RoleDirectory {
  const { t } = useTranslation();
  const ownPermissions = useMembership().permissions;
  const { data: roles = [], isLoading } = useListRolesQuery();

  function describeRole({ permissions }: Role): string {
    if (permissions.length === 0) return t('staff.roles.ownOnly');
    if (permissions.length === permissionItems.length) return t('staff.roles.fullAccess');
    const titles = permissionItems
      .filter((item) => permissions.includes(item.permission))
      .map((item) => t(`staff.permissions.${item.textKey}.title`));
    return joinDetails(...titles);
  }

  return {
    roles,
    isLoading,
    findRole: (roleId) => roles.find((role) => role.id === roleId),
    canManageRole: (role) =>
      role.permissions.every((permission) => ownPermissions.includes(permission)),
    describeRole,
  };
}
