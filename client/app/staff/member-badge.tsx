import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import { useMembership } from '@/hooks';
import type { StaffMember } from '@/services/api/generated/api';

/** Renders nothing for another active member with a login, which is the usual state. */
export function MemberBadge({ member }: { member: StaffMember }): ReactNode {
  const { t } = useTranslation();
  const { staffId } = useMembership();

  if (!member.isActive) return <Badge tone="danger" label={t('staff.states.deactivated')} />;
  if (member.id === staffId) return <Badge tone="success" label={t('staff.you')} />;
  if (member.isInvitationExpired)
    return <Badge tone="danger" label={t('staff.states.invitationExpired')} />;
  if (member.invitedAddress) return <Badge tone="warning" label={t('staff.states.invited')} />;
  return member.hasLogin ? null : <Badge label={t('staff.states.noLogin')} />;
}
