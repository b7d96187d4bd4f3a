import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '@/components';
import { useDevice, useRemoteSource } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

/** Shows a copy, so that looking at a receipt does not use up its original. */
export function ReceiptPdfScreen({ route }: ScreenProps<'ReceiptPdf'>): ReactNode {
  const { t } = useTranslation();
  const { PdfViewer } = useDevice();
  const toRemoteSource = useRemoteSource();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Screen title={t('register.receipt.title')} isScrollable={false}>
      {hasFailed ? (
        <ErrorState error={null} onRetry={() => setHasFailed(false)} />
      ) : (
        <PdfViewer
          source={toRemoteSource(`/payments/${route.params.paymentId}/receipt.pdf`)}
          onError={() => setHasFailed(true)}
        />
      )}
    </Screen>
  );
}
