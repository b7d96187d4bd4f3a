import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Card,
  Column,
  Icon,
  ListRow,
  Row,
  RowList,
  Sheet,
  Text,
  Touchable,
} from '@/components';
import { useDisclosure, useFormatters } from '@/hooks';
import type { Revenue } from '@/services/api/generated/api';
import { sizes, spacing } from '@/theme';

import { BarChart } from './bar-chart';
import type { Period } from './report-period';
import { getAxisTicks, getPercentChange, groupIntoBars } from './revenue-bars';
import { useFormatPeriod } from './use-format-period';

function ChangeBadge({ percent }: { percent: number }): ReactNode {
  const { t } = useTranslation();
  const values = { percent: Math.abs(percent).toLocaleString('en') };

  if (percent > 0)
    return <Badge tone="success" icon="arrow-up" label={t('reports.change.up', values)} />;
  if (percent < 0)
    return <Badge tone="danger" icon="arrow-down" label={t('reports.change.down', values)} />;
  return <Badge label={t('reports.change.flat')} />;
}

export function RevenueCard({ revenue, period }: { revenue: Revenue; period: Period }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormatters();
  const formatPeriod = useFormatPeriod();
  const listSheet = useDisclosure();
  const bars = useMemo(() => groupIntoBars(revenue.byDay), [revenue.byDay]);
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      0,
      bars.findLastIndex((bar) => bar.receivedAgorot !== 0),
    ),
  );
  const { receivedAgorot, previousPeriod } = revenue;
  const percentChange = getPercentChange(receivedAgorot, previousPeriod.receivedAgorot);
  const title = `${t('reports.revenue')} · ${formatPeriod(period)}`;
  const ticks = getAxisTicks(revenue.byDay.length, bars.length);
  const chartBars = bars.map((bar, index) => ({
    tick: index % ticks.interval === 0 ? formatDate(bar.from, ticks.dateStyle) : undefined,
    value: bar.receivedAgorot,
    label: `${formatPeriod(bar)} · ${formatMoney(bar.receivedAgorot)}`,
  }));

  return (
    <Card style={{ paddingBottom: spacing.tiny }}>
      <Column gap={0}>
        <Text preset="caption">{title}</Text>
        <Row justify="space-between" canWrap>
          <Text preset="display">{formatMoney(receivedAgorot)}</Text>
          {percentChange !== null && <ChangeBadge percent={percentChange} />}
        </Row>
        {percentChange !== null && (
          <Text preset="caption">
            {t('reports.comparison', {
              amount: formatMoney(previousPeriod.receivedAgorot),
              period: formatPeriod(previousPeriod),
            })}
          </Text>
        )}
      </Column>
      <Column gap={0}>
        <BarChart bars={chartBars} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
        <Touchable aria-label={t('reports.showList')} onPress={listSheet.open}>
          <Row gap={spacing.tiny} style={{ minHeight: sizes.touchTarget }}>
            <Text preset="label" style={{ flex: 1 }}>
              {chartBars[selectedIndex].label}
            </Text>
            <Icon name="chevron-right" color="textSecondary" />
          </Row>
        </Touchable>
      </Column>
      <Sheet isOpen={listSheet.isOpen} onClose={listSheet.close} title={title}>
        <RowList>
          {bars.map((bar) => (
            <ListRow
              key={bar.from}
              title={formatPeriod(bar)}
              value={formatMoney(bar.receivedAgorot)}
            />
          ))}
        </RowList>
      </Sheet>
    </Card>
  );
}
