import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { emailInputProps } from '@/app/auth/address-field';
import { addressSchema } from '@/app/auth/auth-schemas';
import { Button, FormTextField, Screen, ScreenIntro } from '@/components';
import { useStaff, useSubmit, useZodForm } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useInviteStaffMemberMutation, type InvitationInput } from '@/services/api/generated/api';

const invitationSchema = z.object({ invitedAddress: addressSchema.shape.address });

export function InviteStaffMemberScreen({
  navigation,
  route,
}: ScreenProps<'InviteStaffMember'>): ReactNode {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const name = useStaff().staffById.get(staffId)?.name ?? '';
  const form = useZodForm(invitationSchema, { invitedAddress: '' });
  const [inviteMember] = useInviteStaffMemberMutation();
  const { submit, isSubmitting } = useSubmit(
    (invitationInput: InvitationInput) => inviteMember({ id: staffId, invitationInput }).unwrap(),
    {
      form,
      errorField: 'invitedAddress',
      successMessage: t('staff.access.sent'),
      onSuccess: () => navigation.goBack(),
    },
  );
  const sendInvitation = form.handleSubmit(submit);

  return (
    <Screen
      isCard
      footer={
        <Button
          label={t('staff.access.send')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={sendInvitation}
        />
      }
    >
      <ScreenIntro
        title={t('staff.access.inviteTitle', { name })}
        message={t('staff.access.addressHint')}
      />
      <FormTextField
        {...emailInputProps}
        autoComplete="off"
        autoFocus
        control={form.control}
        name="invitedAddress"
        label={t('auth.address')}
        returnKeyType="send"
        onSubmitEditing={() => sendInvitation()}
      />
    </Screen>
  );
}
