import type { ReactNode } from 'react';
import Pdf from 'react-native-pdf';

import { createStyles } from '@/theme';

import type { PdfViewerProps } from '../pdf-viewer';

export function NativePdfViewer({ source, onError }: PdfViewerProps): ReactNode {
  const styles = useStyles();
  return <Pdf source={source} trustAllCerts={false} onError={onError} style={styles.viewer} />;
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surfaceMuted },
}));
