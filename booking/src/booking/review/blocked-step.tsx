import type { ReactElement } from 'react';
import { Phone } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/call-button';
import { StatusPage } from '@/layout/status-page';

export function BlockedStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon={Phone}
      title={t('review.blocked.title')}
      message={t('review.blocked.message')}
      actions={<CallButton />}
    />
  );
}
