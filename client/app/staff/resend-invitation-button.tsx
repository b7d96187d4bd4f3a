import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useSubmit } from '@/hooks';
import { useInviteStaffMemberMutation, type StaffMember } from '@/services/api/generated/api';

interface ResendInvitationButtonProps {
  member: StaffMember;
  invitedAddress: string;
  isFlexible?: boolean;
}

/** Sends the invitation again, which also renews an expired one. */
export function ResendInvitationButton({
  member,
  invitedAddress,
  isFlexible,
}: ResendInvitationButtonProps): ReactNode {
  const { t } = useTranslation();
  const [inviteMember] = useInviteStaffMemberMutation();
  const { submit, isSubmitting } = useSubmit(
    () => inviteMember({ id: member.id, invitationInput: { invitedAddress } }).unwrap(),
    { successMessage: t('staff.access.sent') },
  );

  return (
    <Button
      variant="tinted"
      isSmall
      isFlexible={isFlexible}
      label={t('staff.access.resend')}
      accessibilityLabel={t('staff.access.resendTo', { name: member.name })}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
