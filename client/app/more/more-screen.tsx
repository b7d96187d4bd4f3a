import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BusinessLogo } from '@/app/business/business-logo';
import { useShareBookingLink } from '@/app/business/use-share-booking-link';
import { Button, ListCard, ListRow, Screen } from '@/components';
import { useBusiness } from '@/hooks';
import type { TabScreenProps } from '@/navigation/param-lists';
import { sizes } from '@/theme';

import { MenuSection, type MenuItem } from './menu-section';

const dailyItems: MenuItem[] = [
  { route: 'Waitlist', icon: 'clock', tone: 'warning' },
  { route: 'Messages', icon: 'message-circle', tone: 'blue' },
  { route: 'TimeOff', icon: 'sun', tone: 'orange' },
  { route: 'Reports', icon: 'bar-chart-2', tone: 'success' },
];

const catalogItems: MenuItem[] = [
  { route: 'Staff', icon: 'users', tone: 'rose' },
  { route: 'Services', icon: 'scissors', tone: 'violet' },
  { route: 'Products', icon: 'package', tone: 'teal' },
];

const appItems: MenuItem[] = [
  { route: 'Settings', icon: 'settings', tone: 'neutral' },
  { route: 'Assistant', icon: 'help-circle', tone: 'neutral' },
];

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactNode {
  const { t } = useTranslation();
  const { profile } = useBusiness();
  const shareLink = useShareBookingLink();

  return (
    <Screen header="tab" title={t('common.tabs.More')}>
      <ListCard>
        <ListRow
          leading={<BusinessLogo size={sizes.iconCircle} />}
          title={profile.name}
          subtitle={t('more.bookingLink')}
          onPress={() => navigation.navigate('BookingLink')}
          action={
            <Button
              variant="tinted"
              isSmall
              icon="share"
              label={t('common.share')}
              onPress={shareLink}
            />
          }
        />
      </ListCard>
      <MenuSection items={dailyItems} />
      <MenuSection items={catalogItems} />
      <MenuSection items={appItems} />
    </Screen>
  );
}
