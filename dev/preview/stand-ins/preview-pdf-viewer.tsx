import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import type { PdfViewerProps } from '@/services/device/pdf-viewer';

import { fetchObjectUrl } from './preview-files';

export function PreviewPdfViewer({ source, onError }: PdfViewerProps): ReactNode {
  const [objectUrl, setObjectUrl] = useState<string>();
  const loadDocument = useEffectEvent(() => fetchObjectUrl(source).then(setObjectUrl, onError));

  useEffect(() => void loadDocument(), [source.uri]);

  return <iframe title="PDF" src={objectUrl} style={{ flex: 1, border: 0 }} />;
}
