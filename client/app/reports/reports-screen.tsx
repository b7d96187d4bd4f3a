import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, QueryView, Screen, Spinner } from '@/components';
import { useToday } from '@/hooks';
import { useShareSpreadsheet } from '@/hooks/use-share-spreadsheet';
import { useGetReportQuery } from '@/services/api/generated/api';

import { PeriodPicker, type PeriodSelection } from './period-picker';
import { ReportContent, ReportSkeleton } from './report-content';
import { getPeriod } from './report-period';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [selection, setSelection] = useState<PeriodSelection>({
    unit: 'month',
    period: getPeriod('month', today),
  });
  const { period } = selection;
  const query = useGetReportQuery(period);
  const { shareSpreadsheet, isSharing } = useShareSpreadsheet();

  function exportPayments(): Promise<void> {
    const { from, to } = period;
    return shareSpreadsheet(
      `/reports/payments?from=${from}&to=${to}`,
      `payments_${from}_${to}.xlsx`,
    );
  }

  return (
    <Screen
      title={t('reports.title')}
      isFullWidth
      actions={
        isSharing ? (
          <Spinner />
        ) : (
          <IconButton
            icon="share"
            label={t('reports.export')}
            requiresConnection
            isDisabled={!query.currentData}
            onPress={exportPayments}
          />
        )
      }
      toolbar={<PeriodPicker value={selection} onChange={setSelection} />}
    >
      <QueryView query={query} skeleton={<ReportSkeleton />}>
        {(report) => <ReportContent report={report} period={period} />}
      </QueryView>
    </Screen>
  );
}
