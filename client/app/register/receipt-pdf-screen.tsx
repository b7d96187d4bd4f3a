import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components';
import { RemotePdf } from '@/components/remote-pdf';
import type { ScreenProps } from '@/navigation/param-lists';

/** Shows a copy, so that looking at a receipt does not use up its original. */
export function ReceiptPdfScreen({ route }: ScreenProps<'ReceiptPdf'>): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('register.receipt.title')} isScrollable={false}>
      <RemotePdf path={`/payments/${route.params.paymentId}/receipt.pdf`} />
    </Screen>
  );
}
