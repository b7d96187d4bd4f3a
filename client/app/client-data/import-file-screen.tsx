import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryView, Screen } from '@/components';
import { useSubmit } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { isApiError } from '@/services/api/api-error';
import {
  useImportClientFileMutation,
  usePreviewClientFileQuery,
  type DateOrder,
  type ImportField,
} from '@/services/api/generated/api';
import { toFilePart } from '@/services/api/multipart';

import { ColumnMapping } from './column-mapping';
import { DateOrderQuestion } from './date-order-question';
import { ImportPreview } from './import-preview';
import { ImportResultScreen } from './import-result-screen';

const rejectedFileStatuses = [413, 422];

export function ImportFileScreen({ route, navigation }: ScreenProps<'ImportFile'>): ReactNode {
  const { t } = useTranslation();
  const { file } = route.params;
  const [columns, setColumns] = useState<ImportField[]>();
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const request = {
    fileName: file.name,
    columns,
    dateOrder,
    clientFileUpload: { file: toFilePart(file) },
  };
  const query = usePreviewClientFileQuery(request, { refetchOnMountOrArgChange: true });
  const [importFile, { data: result }] = useImportClientFileMutation();
  const { submit, isSubmitting } = useSubmit(() => importFile(request).unwrap());

  if (result) return <ImportResultScreen result={result} showsRowNumbers />;

  if (isApiError(query.error) && rejectedFileStatuses.includes(query.error.status)) {
    return (
      <Screen title={file.name}>
        <EmptyState
          icon="file-text"
          tone="warning"
          title={t('clientData.file.rejected')}
          message={query.error.message}
          action={{ label: t('clientData.file.chooseAnother'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  // The previous preview stays on screen while a corrected one loads, which keeps the scroll position.
  const analysis = query.isFetching ? query.data : query.currentData;
  const count = analysis?.result.addedCount ?? 0;
  const needsDateOrder = analysis?.ambiguousDate !== undefined && !dateOrder;
  const importButton = analysis && (
    <Button
      label={t('clientData.import.submit', { count })}
      requiresConnection
      isDisabled={count === 0 || needsDateOrder || !query.currentData}
      isLoading={isSubmitting}
      onPress={submit}
    />
  );

  return (
    <Screen title={file.name} footer={importButton}>
      {isSubmitting ? (
        <EmptyState icon="upload-cloud" title={t('clientData.file.importing', { count })} />
      ) : (
        <QueryView query={{ ...query, currentData: analysis }}>
          {(preview) => (
            <>
              {preview.ambiguousDate && (
                <DateOrderQuestion
                  date={preview.ambiguousDate}
                  value={dateOrder}
                  onChange={setDateOrder}
                />
              )}
              <ImportPreview analysis={preview} />
              {preview.columns.length > 0 && (
                <ColumnMapping columns={preview.columns} fields={columns} onChange={setColumns} />
              )}
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
