import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { staffColors } from '@kavua/common/design-tokens';
import { emailInputProps } from '@/app/auth/address-field';
import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { FieldError, FormSwitchRow, FormTextField, ListCard, SelectField } from '@/components';
import { useStaff, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useCreateStaffMemberMutation,
  useListRolesQuery,
  useListStaffQuery,
  useUpdateStaffMemberMutation,
  type StaffColor,
  type StaffMember,
} from '@/services/api/generated/api';

import { ColorPicker } from './color-picker';
import { QueryScreen } from './query-screen';
import { useRoles } from './use-roles';

const memberSchema = z.object({
  name: z.string().trim().min(1).max(100),
  roleId: z.string().min(1),
  color: z.enum(staffColors),
  isBookable: z.boolean(),
  invitedAddress: z.string().trim().max(254),
});

type MemberValues = z.infer<typeof memberSchema>;

function pickLeastUsedColor(members: StaffMember[]): StaffColor {
  const useCounts = staffColors.map(
    (color) => members.filter((member) => member.color === color).length,
  );
  return staffColors[useCounts.indexOf(Math.min(...useCounts))];
}

function MemberForm({ title, member }: { title: string; member?: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { activeStaff } = useStaff();
  const { roles, canManageRole, describeRole } = useRoles();
  const assignableRoles = roles.filter(canManageRole);
  const form = useZodForm(memberSchema, {
    name: member?.name ?? '',
    roleId: member?.roleId ?? assignableRoles.find((role) => role.kind === 'staff')?.id ?? '',
    color: member?.color ?? pickLeastUsedColor(activeStaff),
    isBookable: member?.isBookable ?? true,
    invitedAddress: '',
  });
  const { control } = form;
  const { field: roleField, fieldState: roleState } = useController({ control, name: 'roleId' });
  const { field: colorField } = useController({ control, name: 'color' });
  const [createMember] = useCreateStaffMemberMutation();
  const [updateMember] = useUpdateStaffMemberMutation();

  function selectRole(roleId: string): void {
    roleField.onChange(roleId);
    if (member) return;
    const isReceptionist = roles.find((role) => role.id === roleId)?.kind === 'receptionist';
    form.setValue('isBookable', !isReceptionist);
  }

  function saveMember({ invitedAddress, ...profile }: MemberValues): Promise<StaffMember> {
    if (member) return updateMember({ id: member.id, staffProfileInput: profile }).unwrap();
    const staffMemberInput = { ...profile, invitedAddress: invitedAddress || undefined };
    return createMember({ staffMemberInput }).unwrap();
  }

  return (
    <SettingsFormScreen title={title} form={form} onSave={saveMember}>
      <FormTextField
        control={control}
        name="name"
        label={t('staff.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SelectField
        value={roleField.value}
        onChange={selectRole}
        error={roleState.error?.message}
        label={t('staff.role')}
        options={assignableRoles.map((role) => ({
          value: role.id,
          label: role.name,
          description: describeRole(role),
        }))}
      />
      {!member && (
        <FormTextField
          {...emailInputProps}
          autoComplete="off"
          control={control}
          name="invitedAddress"
          label={t('staff.access.optionalAddress')}
          hint={t('staff.access.addressHint')}
        />
      )}
      <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      <ListCard>
        <FormSwitchRow
          control={control}
          name="isBookable"
          title={t('staff.bookable')}
          subtitle={t('staff.bookableHint')}
        />
      </ListCard>
      <FieldError message={form.formState.errors.isBookable?.message} />
    </SettingsFormScreen>
  );
}

export function EditStaffMemberScreen({ route }: ScreenProps<'EditStaffMember'>): ReactNode {
  const { t } = useTranslation();
  const staffId = route.params?.staffId;
  const title = t(staffId ? 'staff.editMember' : 'staff.newMember');
  const rolesQuery = useListRolesQuery();
  const staffQuery = useListStaffQuery();

  return (
    <QueryScreen title={title} query={rolesQuery}>
      {() => (
        <QueryScreen title={title} query={staffQuery}>
          {(members) => (
            <MemberForm title={title} member={members.find(({ id }) => id === staffId)} />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
