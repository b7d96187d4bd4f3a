import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';

import { MenuSection, type MenuItem } from './menu-section';

const businessItems: MenuItem[] = [
  { route: 'BusinessProfile', icon: 'home', tone: 'success' },
  { route: 'BusinessHours', icon: 'clock', tone: 'success' },
  { route: 'PaymentSettings', icon: 'credit-card', tone: 'success' },
];

const bookingItems: MenuItem[] = [
  { route: 'BookingLink', icon: 'link', tone: 'violet' },
  { route: 'BookingRules', icon: 'sliders', tone: 'violet' },
];

const clientItems: MenuItem[] = [
  { route: 'MessageSettings', icon: 'bell', tone: 'blue' },
  { route: 'FormQuestions', icon: 'clipboard', tone: 'blue' },
  { route: 'ImportClients', icon: 'user-plus', tone: 'blue' },
  { route: 'ExportData', icon: 'download', tone: 'blue' },
];

const personalItems: MenuItem[] = [{ route: 'Account', icon: 'user', tone: 'neutral' }];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('more.items.Settings.title')}>
      <MenuSection items={personalItems} />
      <MenuSection title={t('more.sections.business')} items={businessItems} />
      <MenuSection title={t('more.sections.booking')} items={bookingItems} />
      <MenuSection title={t('more.sections.clients')} items={clientItems} />
    </Screen>
  );
}
