import { Text } from 'react-native';

import type { PdfViewerProps } from '@/services/device/pdf-viewer';

export function FakePdfViewer({ source }: PdfViewerProps) {
  return <Text testID="pdf-viewer">{source.uri}</Text>;
}
