import { useShareRemoteFile } from './use-share-remote-file';
import { useSubmit } from './use-submit';

const mimeType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface SpreadsheetSharing {
  /** Downloads the workbook at an API path and opens the share sheet. A failure shows a toast. */
  shareSpreadsheet: (path: string, fileName: string) => Promise<void>;
  isSharing: boolean;
}

export function useShareSpreadsheet(): SpreadsheetSharing {
  const shareFile = useShareRemoteFile();
  const { submit, isSubmitting } = useSubmit((path: string, name: string) =>
    shareFile(path, { name, mimeType }),
  );
  return { shareSpreadsheet: submit, isSharing: isSubmitting };
}
