import type { ComponentType } from 'react';

import type { RemoteSource } from './files';

export interface PdfViewerProps {
  source: RemoteSource;
  onError: () => void;
}

/** Shows a PDF in all the space of its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
