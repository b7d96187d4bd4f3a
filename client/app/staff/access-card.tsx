import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { Button, Column, ListCard, ListRow, Row, SectionHeader } from '@/components';
import { useAppNavigation, useSubmit } from '@/hooks';
import { useRevokeStaffAccessMutation, type StaffMember } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { ResendInvitationButton } from './resend-invitation-button';

function RevokeButton({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const kind = member.hasLogin ? 'login' : 'invitation';
  const label = t(`staff.access.${kind}.action`);
  const [revokeAccess] = useRevokeStaffAccessMutation();
  const { submit, isSubmitting } = useSubmit(() => revokeAccess({ id: member.id }).unwrap(), {
    confirmation: {
      title: t(`staff.access.${kind}.title`, { name: member.name }),
      message: t(`staff.access.${kind}.message`),
      confirmLabel: label,
      isDestructive: true,
    },
    successMessage: t(`staff.access.${kind}.done`),
  });

  return (
    <Button
      variant="secondary"
      isSmall
      isFlexible={!member.hasLogin}
      label={label}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}

function Invitation({ member, address }: { member: StaffMember; address: string }): ReactNode {
  const { t } = useTranslation();
  const isExpired = member.isInvitationExpired;

  return (
    <Column gap={0} style={{ paddingBottom: spacing.card }}>
      <ListRow
        icon={isExpired ? 'clock' : 'send'}
        tone={isExpired ? 'danger' : 'warning'}
        title={t(isExpired ? 'staff.access.expired' : 'staff.access.pending')}
        subtitle={formatPhone(address)}
      />
      <Row>
        <ResendInvitationButton isFlexible member={member} invitedAddress={address} />
        <RevokeButton member={member} />
      </Row>
    </Column>
  );
}

/** Shows whether a member has a login, an invitation or neither, with the actions on it. */
export function AccessCard({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function renderAccess(): ReactNode {
    if (member.invitedAddress)
      return <Invitation member={member} address={member.invitedAddress} />;
    if (member.hasLogin) {
      return (
        <ListRow
          icon="smartphone"
          tone="blue"
          isLeadingOptional
          title={t('staff.access.hasLogin')}
          action={<RevokeButton member={member} />}
        />
      );
    }
    return (
      <ListRow
        icon="smartphone"
        tone="neutral"
        isLeadingOptional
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
