import { useCallback } from 'react';

import type { RemoteSource } from '@/services/device/files';
import { useEnvironment } from '@/services/environment';
import { useAppSelector } from '@/store/hooks';
import { selectToken } from '@/store/session-slice';

import { useLanguage } from './use-language';

/** Returns a function that turns an API path into an authorized image, PDF or download source. */
export function useRemoteSource(): (path: string) => RemoteSource {
  const { serverUrl } = useEnvironment();
  const token = useAppSelector(selectToken);
  const { language } = useLanguage();

  return useCallback(
    (path) => ({
      uri: serverUrl + path,
      headers: { Authorization: `Bearer ${token}`, 'Accept-Language': language },
    }),
    [serverUrl, token, language],
  );
}
