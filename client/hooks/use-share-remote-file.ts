import type { LocalFile } from '@/services/device/files';

import { useDevice } from './use-device';
import { useRemoteSource } from './use-remote-source';

/** Returns a function that downloads the file at an API path and opens the share sheet. */
export function useShareRemoteFile(): (
  path: string,
  target: Omit<LocalFile, 'uri'>,
) => Promise<void> {
  const { files } = useDevice();
  const getRemoteSource = useRemoteSource();
  return async (path, target) =>
    files.shareFile(await files.downloadFile(getRemoteSource(path), target));
}
