import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { Button, Column, ListCard, ListRow, Row, SectionHeader } from '@/components';
import { useAppNavigation, useConfirm, useSubmit } from '@/hooks';
import {
  useInviteStaffMemberMutation,
  useRevokeStaffAccessMutation,
  type StaffMember,
} from '@/services/api/generated/api';
import { spacing } from '@/theme';

function RevokeButton({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const kind = member.hasLogin ? 'login' : 'invitation';
  const label = t(`staff.access.${kind}.action`);
  const [revokeAccess] = useRevokeStaffAccessMutation();
  const { submit, isSubmitting } = useSubmit(() => revokeAccess({ id: member.id }).unwrap(), {
    successMessage: t(`staff.access.${kind}.done`),
  });

  async function confirmRevocation(): Promise<void> {
    const title = t(`staff.access.${kind}.title`, { name: member.name });
    const message = t(`staff.access.${kind}.message`);
    if (await confirm({ title, message, confirmLabel: label, isDestructive: true })) await submit();
  }

  return (
    <Button
      variant="secondary"
      isSmall
      isFlexible={!member.hasLogin}
      label={label}
      requiresConnection
      isLoading={isSubmitting}
      onPress={confirmRevocation}
    />
  );
}

function PendingInvitation({
  member,
  address,
}: {
  member: StaffMember;
  address: string;
}): ReactNode {
  const { t } = useTranslation();
  const [inviteMember] = useInviteStaffMemberMutation();
  const { submit, isSubmitting } = useSubmit(
    () => inviteMember({ id: member.id, invitationInput: { invitedAddress: address } }).unwrap(),
    { successMessage: t('staff.access.sent') },
  );

  return (
    <Column gap={0} style={{ paddingBottom: spacing.card }}>
      <ListRow
        icon="send"
        tone="warning"
        title={t('staff.access.pending')}
        subtitle={formatPhone(address)}
      />
      <Row>
        <Button
          variant="tinted"
          isSmall
          isFlexible
          label={t('staff.access.resend')}
          requiresConnection
          isLoading={isSubmitting}
          onPress={submit}
        />
        <RevokeButton member={member} />
      </Row>
    </Column>
  );
}

/** Shows whether a member has a login, a pending invitation or neither, with the actions on it. */
export function AccessCard({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function renderAccess(): ReactNode {
    if (member.invitedAddress)
      return <PendingInvitation member={member} address={member.invitedAddress} />;
    if (member.hasLogin) {
      return (
        <ListRow
          icon="smartphone"
          tone="blue"
          title={t('staff.access.hasLogin')}
          action={<RevokeButton member={member} />}
        />
      );
    }
    return (
      <ListRow
        icon="smartphone"
        tone="neutral"
        title={t('staff.access.noLogin')}
        subtitle={t('staff.access.noLoginHint')}
        action={
          <Button
            isSmall
            label={t('staff.access.invite')}
            onPress={() => navigation.navigate('InviteStaffMember', { staffId: member.id })}
          />
        }
      />
    );
  }

  return (
    <>
      <SectionHeader title={t('staff.access.title')} />
      <ListCard>{renderAccess()}</ListCard>
    </>
  );
}
