import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Card, Column, IconCircle, Row, Text } from '@/components';
import { useSession } from '@/hooks';

import { useUserAddress } from './use-user-address';

const avatarSize = 56;

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { user, membership } = useSession();
  const address = useUserAddress();

  return (
    <Card>
      <Row>
        {membership ? (
          <Avatar name={membership.staffName} tone="success" size={avatarSize} />
        ) : (
          <IconCircle name="user" tone="success" size={avatarSize} />
        )}
        <Column gap={0} align="flex-start" isFlexible>
          {membership && <Text preset="heading">{membership.staffName}</Text>}
          <Text color="textSecondary">{address}</Text>
        </Column>
        {user.isVerified && <Badge tone="success" icon="check" label={t('account.verified')} />}
      </Row>
    </Card>
  );
}
