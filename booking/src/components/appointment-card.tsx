import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import type { ReactElement, ReactNode } from 'react';
import { Calendar } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { ManagedAppointment, ManagedItem } from '@/api/generated/schema';
import { useFormatDuration } from '@/hooks/use-format-duration';
import { useFormatters } from '@/hooks/use-formatters';
import type { PageTone } from '@/theme/tones';
import { sumBy } from '@/utils/sum-by';

import { Card, CardRow } from './card';

export type AppointmentSummary = Pick<ManagedAppointment, 'startsAt' | 'endsAt' | 'items'>;

interface AppointmentCardProps {
  appointment: AppointmentSummary;
  subtitle?: ReactNode;
  tone?: PageTone;
  /** Further `CardRow`s. */
  children?: ReactNode;
}

export function getTotalAgorot(items: ManagedItem[]): number {
  return sumBy(items, (item) => item.priceAgorot);
}

export function AppointmentCard({
  appointment: { startsAt, endsAt, items },
  subtitle,
  tone = 'success',
  children,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInterval } = useFormatters();
  const formatDuration = useFormatDuration();
  return (
    <Card>
      <CardRow
        icon={Calendar}
        tone={tone}
        title={formatInterval(startsAt, endsAt)}
        subtitle={subtitle}
      />
      {items.map((item, index) => (
        <CardRow
          key={index}
          title={item.serviceName}
          subtitle={joinDetails(
            formatDuration(item.durationMinutes),
            t('common.withStaff', { name: item.staffName }),
          )}
        >
          {formatMoney(item.priceAgorot)}
        </CardRow>
      ))}
      {items.length > 1 && (
        <CardRow title={<strong>{t('common.total')}</strong>}>
          {formatMoney(getTotalAgorot(items))}
        </CardRow>
      )}
      {children}
    </Card>
  );
}
