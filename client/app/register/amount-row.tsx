import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { Column, Row, Text } from '@/components';
import type { Payment } from '@/services/api/generated/api';

const presetsByEmphasis = {
  note: ['caption', 'caption'],
  regular: ['body', 'body'],
  strong: ['label', 'label'],
  result: ['subheading', 'title'],
} as const;

interface AmountRowProps {
  label: string;
  agorot: number;
  emphasis?: keyof typeof presetsByEmphasis;
}

export function AmountRow({ label, agorot, emphasis = 'regular' }: AmountRowProps): ReactNode {
  const [labelPreset, amountPreset] = presetsByEmphasis[emphasis];
  const amount = formatMoney(agorot);

  return (
    <Row accessible aria-label={`${label} ${amount}`}>
      <Column isFlexible>
        <Text preset={labelPreset}>{label}</Text>
      </Column>
      <Text preset={amountPreset}>{amount}</Text>
    </Row>
  );
}

type Totals = Pick<
  Payment,
  'subtotalAgorot' | 'discountPercent' | 'discountAgorot' | 'totalAgorot'
>;

/** The total, after the subtotal and the discount if there is one. */
export function TotalRows({
  subtotalAgorot,
  discountPercent: percent,
  discountAgorot,
  totalAgorot,
}: Totals): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {discountAgorot > 0 && (
        <>
          <AmountRow label={t('register.totals.subtotal')} agorot={subtotalAgorot} />
          <AmountRow
            label={
              percent
                ? t('register.totals.percentDiscount', { percent })
                : t('register.totals.discount')
            }
            agorot={-discountAgorot}
          />
        </>
      )}
      <AmountRow emphasis="strong" label={t('register.totals.total')} agorot={totalAgorot} />
    </>
  );
}
