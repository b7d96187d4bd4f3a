import type { ReactElement } from 'react';
import { Check } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { RouteButton } from '@/components/button';
import { StatusPage } from '@/layout/status-page';

import { DraftSummary } from '../draft-summary';

export function JoinedStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusPage
      icon={Check}
      tone="success"
      title={t('waitlist.joined.title')}
      message={t('waitlist.joined.message')}
      actions={
        <RouteButton variant="secondary" href="/time">
          {t('waitlist.joined.action')}
        </RouteButton>
      }
    >
      <DraftSummary />
    </StatusPage>
  );
}
