import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Skeleton, StatCard } from '@/components';
import { useFormatters } from '@/hooks';
import type { TodaySummary } from '@/services/api/generated/api';
import { radii, spacing } from '@/theme';

export function DayFigures({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { appointmentCount, remainingCount, expectedRevenueAgorot, bookedPercent } = summary;

  return (
    <Row gap={spacing.small}>
      <StatCard
        value={appointmentCount}
        label={t('today.figures.appointments', { count: appointmentCount })}
      />
      {expectedRevenueAgorot === undefined ? (
        <StatCard value={remainingCount} label={t('today.figures.remaining')} />
      ) : (
        <StatCard value={formatMoney(expectedRevenueAgorot)} label={t('today.figures.expected')} />
      )}
      <StatCard value={`${bookedPercent}%`} label={t('today.figures.booked')} />
    </Row>
  );
}

export function DayFiguresSkeleton(): ReactNode {
  return (
    <Row gap={spacing.small}>
      {[0, 1, 2].map((index) => (
        <Column key={index} isFlexible>
          <Skeleton height={64} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}
