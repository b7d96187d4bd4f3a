import { isolateLeftToRight } from '@kavua/common/language';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow } from '@/components';
import type { SkippedRow } from '@/services/api/generated/api';

export function isExistingClient(row: SkippedRow): boolean {
  return row.reason === 'already_exists';
}

export function SkippedClientRow({
  row,
  showsRowNumber,
}: {
  row: SkippedRow;
  showsRowNumber: boolean;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={isExistingClient(row) ? 'user-check' : 'alert-triangle'}
      tone={isExistingClient(row) ? 'neutral' : 'warning'}
      title={row.name || t('clientData.result.noName')}
      subtitle={t(`clientData.skipReasons.${row.reason}`, { value: isolateLeftToRight(row.value) })}
      trailing={
        showsRowNumber && <Badge label={t('clientData.result.row', { number: row.rowNumber })} />
      }
    />
  );
}
