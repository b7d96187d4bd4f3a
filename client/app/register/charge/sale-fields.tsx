import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@kavua/common/format-contact';
import { Banner, ListCard, SwitchRow } from '@/components';
import { isClientError } from '@/services/api/api-error';

import { DiscountFields } from './discount-fields';
import { SaleLines } from './sale-lines';
import { SaleTotals } from './sale-totals';
import { TenderFields } from './tender-fields';
import type { Sale } from './use-sale';

/** The fields of a sale that has at least one line. */
export function SaleFields({ sale, isValidated }: { sale: Sale; isValidated: boolean }): ReactNode {
  const { t } = useTranslation();
  const { buyer, preview, previewError, changeValues } = sale;
  const discountError = previewError?.fields?.['discount.value'];
  const retryAction = {
    label: t('common.retry'),
    isLoading: sale.isPreviewFetching,
    onPress: sale.retryPreview,
  };
  const showsDiscount = preview?.subtotalAgorot !== 0 || sale.discount.value > 0;

  return (
    <>
      <SaleLines
        lines={sale.lines}
        pricedLines={previewError ? undefined : preview?.lines}
        onChange={(lines) => changeValues({ lines })}
      />
      {showsDiscount && (
        <DiscountFields
          value={sale.discount}
          error={discountError}
          onChange={(discount) => changeValues({ discount })}
        />
      )}
      {previewError && !discountError && (
        <Banner
          tone="danger"
          message={previewError.message}
          action={isClientError(previewError) ? undefined : retryAction}
        />
      )}
      {!previewError && <SaleTotals preview={preview} discount={sale.discount} />}
      {preview && preview.dueAgorot > 0 && (
        <>
          <TenderFields
            parts={sale.parts}
            dueAgorot={preview.dueAgorot}
            isValidated={isValidated}
            onChange={(parts) => changeValues({ parts })}
          />
          {buyer?.phone && (
            <ListCard>
              <SwitchRow
                title={t('register.charge.sendReceipt')}
                subtitle={t('register.charge.sendReceiptHint', { phone: formatPhone(buyer.phone) })}
                value={sale.sendReceipt}
                onChange={(sendReceipt) => changeValues({ sendReceipt })}
              />
            </ListCard>
          )}
        </>
      )}
    </>
  );
}
