import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowList, Sheet } from '@/components';
import type { SeriesScope } from '@/services/api/generated/api';

export interface SeriesScopeSheetProps {
  /** The sheet is open while this is set. It receives null if the user closes the sheet. */
  onResult?: (scope: SeriesScope | null) => void;
}

export function SeriesScopeSheet({ onResult }: SeriesScopeSheetProps): ReactNode {
  const { t } = useTranslation();
  if (!onResult) return null;

  return (
    <Sheet isOpen title={t('appointment.scope.title')} onClose={() => onResult(null)}>
      <RowList>
        <ListRow
          icon="calendar"
          title={t('appointment.scope.single')}
          subtitle={t('appointment.scope.singleHint')}
          onPress={() => onResult('single')}
        />
        <ListRow
          icon="repeat"
          title={t('appointment.scope.following')}
          subtitle={t('appointment.scope.followingHint')}
          onPress={() => onResult('following')}
        />
      </RowList>
    </Sheet>
  );
}
