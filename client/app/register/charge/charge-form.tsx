import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { Button, Screen } from '@/components';
import {
  useIdempotencyKey,
  useMembership,
  useSubmit,
  useToast,
  useUnsavedChangesGuard,
} from '@/hooks';
import {
  useCreateSaleMutation,
  type Appointment,
  type SaleInput,
  type SaleLineKind,
} from '@/services/api/generated/api';

import { FirstReceiptBanner } from '../first-receipt-banner';
import { BuyerRow } from './buyer-row';
import type { ChargeResult } from './charge-success';
import { ItemPicker } from './item-picker';
import { SaleFields } from './sale-fields';
import { toTenders } from './tender-parts';
import { useSale, type Buyer } from './use-sale';

interface ChargeFormProps {
  appointment?: Appointment;
  /** Without one, the form asks who the sale is for. */
  fixedBuyer?: Buyer;
  /** The part of the catalog that an empty sale shows. */
  initialKind: SaleLineKind;
  onSuccess: (result: ChargeResult) => void;
}

export function ChargeForm({
  appointment,
  fixedBuyer,
  initialKind,
  onSuccess,
}: ChargeFormProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToast();
  const { staffId } = useMembership();
  const { idempotencyKey } = useIdempotencyKey();
  const [createSale, { isLoading, isSuccess }] = useCreateSaleMutation();
  const [isValidated, setIsValidated] = useState(false);
  const sale = useSale({
    appointment,
    initialBuyer: fixedBuyer,
    isSubmitted: isLoading || isSuccess,
  });
  const { draft, preview, parts, changeValues } = sale;
  const hasLines = sale.lines.length > 0;
  const sendReceipt = sale.sendReceipt && Boolean(sale.buyer?.phone);
  useUnsavedChangesGuard(sale.hasChanges);

  const { submit, isSubmitting } = useSubmit(
    (saleInput: SaleInput) => createSale({ 'Idempotency-Key': idempotencyKey, saleInput }).unwrap(),
    {
      onSuccess: (payment) =>
        onSuccess({ payment, isReceiptSent: sendReceipt && payment.canSendReceipt }),
    },
  );

  async function recordSale(): Promise<void> {
    const tenders = preview && toTenders(parts, preview);
    if (tenders) return submit({ draft, tenders, sendReceipt });
    setIsValidated(true);
    // The fields can be scrolled out of view.
    showError(t(parts.length > 1 ? 'register.charge.splitIncomplete' : 'register.methodRequired'));
  }

  function getButtonLabel(): string {
    if (!preview || sale.previewError) return t('register.charge.recordPayment');
    if (preview.dueAgorot === 0) return t('register.charge.complete');
    return t(sendReceipt ? 'register.charge.recordAndSend' : 'register.charge.record', {
      amount: formatMoney(preview.dueAgorot),
    });
  }

  return (
    <Screen
      header="close"
      title={
        fixedBuyer ? t('register.charge.title', { name: fixedBuyer.name }) : t('register.newSale')
      }
      footer={
        hasLines && (
          <Button
            label={getButtonLabel()}
            requiresConnection
            isDisabled={!sale.isPreviewCurrent && !isSubmitting}
            isLoading={isSubmitting}
            onPress={recordSale}
          />
        )
      }
    >
      <FirstReceiptBanner />
      {!fixedBuyer && <BuyerRow buyer={sale.buyer} onChange={(buyer) => changeValues({ buyer })} />}
      {hasLines ? (
        <SaleFields sale={sale} isValidated={isValidated} />
      ) : (
        <ItemPicker
          initialKind={initialKind}
          staffId={staffId}
          onSelect={(line) => changeValues({ lines: [line] })}
        />
      )}
    </Screen>
  );
}
