import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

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

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen header="tab" title={t('common.tabs.More')}>
      <MenuSection items={dailyItems} />
      <MenuSection items={catalogItems} />
      <MenuSection items={appItems} />
    </Screen>
  );
}
