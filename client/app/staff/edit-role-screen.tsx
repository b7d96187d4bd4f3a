import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner, Button, FormTextField, IconButton, Screen } from '@/components';
import { useConfirm, useStaff, useSubmit, useUnsavedChangesGuard, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useCreateRoleMutation,
  useDeleteRoleMutation,
  useListRolesQuery,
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

function RoleForm({ role }: { role?: Role }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { staffById } = useStaff();
  const isAssigned = [...staffById.values()].some((member) => member.roleId === role?.id);
  const form = useZodForm(roleSchema, {
    name: role?.name ?? '',
    permissions: [...(role?.permissions ?? [])].sort(),
  });
  const { field } = useController({ control: form.control, name: 'permissions' });
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const [createRole] = useCreateRoleMutation();
  const [updateRole] = useUpdateRoleMutation();
  const [deleteRole] = useDeleteRoleMutation();
  const saving = useSubmit(
    (roleInput: RoleInput) =>
      (role ? updateRole({ id: role.id, roleInput }) : createRole({ roleInput })).unwrap(),
    { form, successMessage: t('common.saved'), onSuccess: exitScreen },
  );
  const deletion = useSubmit((id: string) => deleteRole({ id }).unwrap(), {
    successMessage: t('staff.roles.deleted'),
    onSuccess: exitScreen,
  });

  async function confirmDeletion({ id, name }: Role): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.roles.deleteTitle', { name }),
      message: t('staff.roles.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletion.submit(id);
  }

  return (
    <Screen
      title={role?.name ?? t('staff.roles.new')}
      isCard
      actions={
        role &&
        !isAssigned && (
          <IconButton
            icon="trash-2"
            tone="danger"
            label={t('staff.roles.delete')}
            requiresConnection
            onPress={() => confirmDeletion(role)}
          />
        )
      }
      footer={
        <Button
          label={t('common.save')}
          requiresConnection
          isLoading={saving.isSubmitting}
          onPress={form.handleSubmit(saving.submit)}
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
          message={t(isOwnerRole ? 'staff.roles.ownerFixed' : 'staff.roles.outranked')}
        />
        <PermissionSwitches value={role.permissions} />
      </Screen>
    );
  }

  return <QueryScreen query={query}>{renderRole}</QueryScreen>;
}
