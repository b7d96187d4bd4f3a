import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useAppNavigation, useSession } from '@/hooks';

/** Offers a user without a business to join one, and says so if their invitation has expired. */
export function InvitationBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = useSession().expiredInvitationBusinessName;
  const openJoinBusiness = (): void => navigation.navigate('JoinBusiness');

  if (name) {
    return (
      <Banner
        tone="warning"
        icon="clock"
        title={t('setup.expiredInvitation.title', { name })}
        message={t('setup.expiredInvitation.message')}
        action={{ label: t('setup.expiredInvitation.action'), onPress: openJoinBusiness }}
      />
    );
  }
  return (
    <Banner
      icon="user-plus"
      message={t('setup.invited')}
      action={{ label: t('setup.join'), onPress: openJoinBusiness }}
    />
  );
}
