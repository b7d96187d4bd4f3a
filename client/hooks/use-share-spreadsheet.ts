import { useDevice } from './use-device';
import { useRemoteSource } from './use-remote-source';
import { useSubmit } from './use-submit';

const mimeType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface SpreadsheetSharing {
  /** Downloads the workbook at an API path and opens the share sheet. A failure shows a toast. */
  shareSpreadsheet: (path: string, fileName: string) => Promise<void>;
  isSharing: boolean;
}

export function useShareSpreadsheet(): SpreadsheetSharing {
  const { files } = useDevice();
  const getRemoteSource = useRemoteSource();
  const { submit, isSubmitting } = useSubmit(async (path: string, name: string) => {
    await files.shareFile(await files.downloadFile(getRemoteSource(path), { name, mimeType }));
  });
  return { shareSpreadsheet: submit, isSharing: isSubmitting };
}
