import { useMemo, useState, type ReactNode } from 'react';

import { useDevice } from '@/hooks/use-device';
import { useRemoteSource } from '@/hooks/use-remote-source';

import { ErrorState } from './state/error-state';

/** Shows the PDF at an API path in all the space of its parent, or an error with Retry. */
export function RemotePdf({ path }: { path: string }): ReactNode {
  const { PdfViewer } = useDevice();
  const getRemoteSource = useRemoteSource();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const source = useMemo(() => getRemoteSource(path), [getRemoteSource, path]);

  if (hasLoadFailed) return <ErrorState error={null} onRetry={() => setHasLoadFailed(false)} />;
  return <PdfViewer source={source} onError={() => setHasLoadFailed(true)} />;
}
