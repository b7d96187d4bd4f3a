import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, FormTextField, IconButton, Screen } from '@/components';
import { useSubmit, useUnsavedChangesGuard, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useListRolesQuery,
  useListStaffQuery,
  useUpdateRoleMutation,
  type Permission,
  type Role,
  type RoleInput,
} from '@/services/api/generated/api';

import { PermissionSwitches } from './permission-switches';
import { QueryScreen } from './query-screen';
import { useRoles } from './use-roles';

const roleSchema = z.object({
  name: z.string().trim().min(1).max(100),
  permissions: z.array(z.custom<Permission>()),
});

/** Renders only for a role that no member has, whether active or deactivated. */
function DeleteRoleButton({ role, onDeleted }: { role: Role; onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const { data: members } = useListStaffQuery();
  const [deleteRole] = useDeleteRoleMutation();
  const { submit, isSubmitting } = useSubmit(() => deleteRole({ id: role.id }).unwrap(), {
    confirmation: {
      title: t('staff.roles.deleteTitle', { name: role.name }),
      message: t('staff.roles.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('staff.roles.deleted'),
    onSuccess: onDeleted,
  });
  if (!members || members.some((member) => member.roleId === role.id)) return null;

  return (
    <IconButton
      icon="trash-2"
      tone="danger"
      label={t('staff.roles.delete')}
      requiresConnection
      isDisabled={isSubmitting}
      onPress={submit}
    />
  );
}

function RoleForm({ role }: { role?: Role }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(roleSchema, {
    name: role?.name ?? '',
    permissions: [...(role?.permissions ?? [])].sort(),
  });
  const { field } = useController({ control: form.control, name: 'permissions' });
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
  const { submit, isSubmitting } = useSubmit(
    (roleInput: RoleInput) =>
      (role ? updateRole({ id: role.id, roleInput }) : createRole({ roleInput })).unwrap(),
    { form, successMessage: t('common.saved'), onSuccess: exitScreen },
  );

  return (
    <Screen
      title={role?.name ?? t('staff.roles.new')}
      isCard
      actions={role && <DeleteRoleButton role={role} onDeleted={exitScreen} />}
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      <FormTextField control={form.control} name="name" label={t('staff.roles.name')} />
      <PermissionSwitches value={field.value} onChange={field.onChange} />
    </Screen>
  );
}

export function EditRoleScreen({ route }: ScreenProps<'EditRole'>): ReactNode {
  const { t } = useTranslation();
  const query = useListRolesQuery();
  const { canManageRole } = useRoles();

  function renderRole(roles: Role[]): ReactNode {
    const role = roles.find(({ id }) => id === route.params?.roleId);
    const isOwnerRole = role?.kind === 'owner';
    if (!role || (canManageRole(role) && !isOwnerRole)) return <RoleForm role={role} />;
    return (
      <Screen title={role.name} isCard>
        <Banner
          tone="neutral"
          icon="lock"
          message={t(isOwnerRole ? 'staff.roles.ownerFixed' : 'staff.roles.notManageable')}
        />
        <PermissionSwitches value={role.permissions} />
      </Screen>
    );
  }

  return <QueryScreen query={query}>{renderRole}</QueryScreen>;
}
