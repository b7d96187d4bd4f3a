import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Row } from '@/components';
import { useFormatters } from '@/hooks';
import type { SeriesPreview } from '@/services/api/generated/api';

/** The dates of a series in order, the skipped ones with their reason. */
export function SeriesDates({ preview }: { preview: SeriesPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const skipReasons = new Map(preview.skippedDates.map(({ date, reason }) => [date, reason]));
  const dates = [...new Set([...preview.dates, ...skipReasons.keys()])].sort();

  function renderDate(date: string): ReactNode {
    const dateText = formatDate(date, 'monthDay');
    const reason = skipReasons.get(date);
    if (!reason) return <Badge key={date} tone="success" label={dateText} />;
    const label = `${dateText} · ${t(`appointment.skipReasons.${reason}`)}`;
    return <Badge key={date} tone="warning" icon="slash" label={label} />;
  }

  return (
    <Row canWrap gap={6}>
      {dates.map(renderDate)}
    </Row>
  );
}
