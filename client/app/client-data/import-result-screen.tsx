import { spacing } from '@kavua/common/design-tokens';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, CardListItem, EmptyState, Screen, SectionHeader } from '@/components';
import { useOpenRoute } from '@/hooks';
import type { ImportResult } from '@/services/api/generated/api';

import { isExistingClient, SkippedClientRow } from './skipped-client-row';

interface ImportResultScreenProps {
  result: ImportResult;
  showsRowNumbers?: boolean;
}

export function ImportResultScreen({
  result: { addedCount, skippedRows },
  showsRowNumbers = false,
}: ImportResultScreenProps): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const invalidRowsFirst = useMemo(
    () => [
      ...skippedRows.filter((row) => !isExistingClient(row)),
      ...skippedRows.filter(isExistingClient),
    ],
    [skippedRows],
  );

  const summary = (
    <>
      <EmptyState
        isCompact
        icon="check"
        title={
          addedCount > 0
            ? t('clientData.result.added', { count: addedCount })
            : t('clientData.result.noneAdded')
        }
        message={skippedRows.every(isExistingClient) ? undefined : t('clientData.result.fixHint')}
      />
      {skippedRows.length > 0 && (
        <SectionHeader title={t('clientData.result.skipped', { number: skippedRows.length })} />
      )}
    </>
  );

  return (
    <Screen
      title={t('clientData.import.title')}
      isScrollable={false}
      footer={<Button label={t('clients.openList')} onPress={() => openRoute('Clients')} />}
    >
      <FlashList
        data={invalidRowsFirst}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === skippedRows.length - 1}>
            <SkippedClientRow row={item} showsRowNumber={showsRowNumbers} />
          </CardListItem>
        )}
        ListHeaderComponent={summary}
        ListHeaderComponentStyle={styles.summary}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.gap },
  list: { paddingHorizontal: spacing.screen },
});
