import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Divider, ListCard } from '@/components';
import type { Payment } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { AmountRow, TotalRows } from './amount-row';
import { PaymentLineRow } from './payment-line-row';
import { describeTender } from './payment-text';

/** A payment's lines, totals and tenders. */
export function PaymentSummary({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { lines, tenders, receipt } = payment;

  return (
    <>
      <ListCard>
        {lines.map((line, index) => (
          <PaymentLineRow key={index} line={line} />
        ))}
      </ListCard>
      <Card>
        <Column gap={spacing.small}>
          <TotalRows {...payment} />
          {tenders.length > 0 && <Divider />}
          {tenders.map((tender, index) => (
            <AmountRow key={index} label={describeTender(t, tender)} agorot={tender.amountAgorot} />
          ))}
          {receipt && receipt.vatAgorot !== 0 && (
            <AmountRow
              emphasis="note"
              label={t('register.totals.vat', { percent: receipt.vatBasisPoints / 100 })}
              agorot={Math.abs(receipt.vatAgorot)}
            />
          )}
        </Column>
      </Card>
    </>
  );
}
