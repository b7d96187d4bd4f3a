import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { Avatar, ListCard, ListRow, Row, SectionHeader, StatCard } from '@/components';
import { useFormatters } from '@/hooks';
import type { ImportAnalysis, ImportedClient } from '@/services/api/generated/api';

import { isExistingClient, SkippedClientRow } from './skipped-client-row';

const invalidRowSampleSize = 3;

export function ImportPreview({ analysis }: { analysis: ImportAnalysis }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPhone } = useFormatters();
  const { addedCount, skippedRows } = analysis.result;
  const invalidRows = skippedRows.filter((row) => !isExistingClient(row));

  function describeClient({ phone, birthday }: ImportedClient): string {
    return joinDetails(phone && formatPhone(phone), birthday && formatDate(birthday, 'monthDay'));
  }

  return (
    <>
      <Row>
        <StatCard value={addedCount} label={t('clientData.file.new')} />
        <StatCard
          value={skippedRows.length - invalidRows.length}
          label={t('clientData.file.existing')}
        />
        <StatCard value={invalidRows.length} label={t('clientData.file.invalid')} />
      </Row>
      <SectionHeader title={t('clientData.file.preview')} />
      <ListCard>
        {analysis.sampleClients.map((client, index) => (
          <ListRow
            key={index}
            leading={<Avatar name={client.name} />}
            title={client.name}
            subtitle={describeClient(client) || undefined}
          />
        ))}
        {(invalidRows.length > 0 ? invalidRows : skippedRows)
          .slice(0, invalidRowSampleSize)
          .map((row) => (
            <SkippedClientRow key={`row-${row.rowNumber}`} row={row} showsRowNumber />
          ))}
      </ListCard>
    </>
  );
}
