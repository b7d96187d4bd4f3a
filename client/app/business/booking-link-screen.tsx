import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow, Screen, SectionHeader } from '@/components';

import { BookingLinkCard } from './booking-link-card';
import { useShareBookingLink } from './use-share-booking-link';

const tips = [
  { name: 'instagram', icon: 'instagram', tone: 'rose' },
  { name: 'whatsApp', icon: 'message-circle', tone: 'success' },
  { name: 'frontDesk', icon: 'maximize', tone: 'violet' },
] as const;

export function BookingLinkScreen(): ReactNode {
  const { t } = useTranslation();
  const shareLink = useShareBookingLink();

  return (
    <Screen
      isCard
      title={t('business.link.title')}
      hasOfflineBanner={false}
      footer={<Button icon="share" label={t('business.link.share')} onPress={shareLink} />}
    >
      <BookingLinkCard />
      <SectionHeader title={t('business.link.tipsTitle')} />
      <ListCard>
        {tips.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`business.link.tips.${name}.title`)}
            subtitle={t(`business.link.tips.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
