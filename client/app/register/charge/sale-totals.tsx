import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { Banner, Card, Column, Divider, Skeleton } from '@/components';
import type { Discount, SalePreview } from '@/services/api/generated/api';
import { radii, spacing } from '@/theme';

import { AmountRow, TotalRows } from '../amount-row';

export function SaleTotals({
  preview,
  discount,
}: {
  preview?: SalePreview;
  discount: Discount;
}): ReactNode {
  const { t } = useTranslation();
  if (!preview) return <Skeleton height={64} radius={radii.card} />;

  const { subtotalAgorot, depositCreditAgorot, dueAgorot, refundDueAgorot } = preview;
  return (
    <>
      <Card>
        <Column gap={spacing.small}>
          {dueAgorot !== subtotalAgorot && (
            <>
              <TotalRows
                {...preview}
                discountPercent={discount.type === 'percent' ? discount.value : undefined}
              />
              {depositCreditAgorot > 0 && (
                <AmountRow
                  label={t('register.methods.deposit_credit')}
                  agorot={-depositCreditAgorot}
                />
              )}
              <Divider />
            </>
          )}
          <AmountRow emphasis="result" label={t('register.totals.toPay')} agorot={dueAgorot} />
        </Column>
      </Card>
      {refundDueAgorot > 0 && (
        <Banner
          tone="warning"
          icon="corner-up-left"
          message={t('register.charge.refundDue', { amount: formatMoney(refundDueAgorot) })}
        />
      )}
    </>
  );
}
