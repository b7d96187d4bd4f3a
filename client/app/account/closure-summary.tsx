import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListCard, ListRow } from '@/components';
import type { ClosingBusiness } from '@/services/api/generated/api';

/** Says what happens to a business that closes with its only owner's account. */
export function ClosureSummary({ business }: { business: ClosingBusiness }): ReactNode {
  const { t } = useTranslation();
  const { name, upcomingAppointmentCount } = business;

  return (
    <>
      <Banner
        tone="danger"
        icon="alert-triangle"
        title={t('account.deletion.closesTitle', { name })}
        message={t('account.deletion.closesMessage')}
      />
      <ListCard>
        <ListRow
          icon="link"
          tone="neutral"
          title={t('account.deletion.booking')}
          subtitle={t('account.deletion.team')}
        />
        {upcomingAppointmentCount > 0 && (
          <ListRow
            icon="calendar"
            tone="neutral"
            title={t('account.deletion.appointments', { count: upcomingAppointmentCount })}
            subtitle={t('account.deletion.appointmentsHint')}
          />
        )}
        <ListRow
          icon="users"
          tone="neutral"
          title={t('account.deletion.clients')}
          subtitle={t('account.deletion.clientsHint')}
        />
        <ListRow
          icon="file-text"
          tone="neutral"
          title={t('account.deletion.records')}
          subtitle={t('account.deletion.recordsHint')}
        />
      </ListCard>
    </>
  );
}
