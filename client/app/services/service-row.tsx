import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { ListRow } from '@/components';
import type { ListRowProps } from '@/components/list-row';
import { useFormatters } from '@/hooks';
import type { ServiceInput } from '@/services/api/generated/api';

import { getStaffTerms } from './service-catalog';

interface ServiceRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'value'> {
  service: ServiceInput;
  /** Shows this staff member's price and duration. */
  staffId?: string;
}

export function ServiceRow({ service, staffId, ...rowProps }: ServiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatMoney } = useFormatters();
  const { priceAgorot, durationMinutes } = getStaffTerms(service, staffId);
  const details = [
    formatDuration(durationMinutes),
    service.depositAgorot > 0 &&
      t('services.depositOf', { amount: formatMoney(service.depositAgorot) }),
  ];

  return (
    <ListRow
      {...rowProps}
      title={service.name}
      subtitle={joinDetails(...details)}
      value={formatMoney(priceAgorot)}
    />
  );
}
