import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import type { ReactElement } from 'react';
import { Download, FileText } from 'react-feather';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';

import { getLinkedReceipt, getReceiptFilePath } from '@/api/link-api';
import { AnchorButton } from '@/components/button';
import { Card, CardRow } from '@/components/card';
import { Notice } from '@/components/notice';
import { useFormatters } from '@/hooks/use-formatters';
import { QueryFallback } from '@/layout/query-fallback';
import { StatusPage } from '@/layout/status-page';

import { BookAgainButton } from './book-again-button';
import type { LinkProps } from './link-props';

export function ReceiptLink({ token }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const query = useSWR(['receipt', token], () => getLinkedReceipt(token));

  if (!query.data) return <QueryFallback query={query} />;
  const {
    receipt,
    date,
    clientName,
    lines,
    discountAgorot,
    totalAgorot,
    tenders,
    receivedAgorot,
    isVoided,
  } = query.data;
  return (
    <StatusPage
      icon={FileText}
      tone={isVoided ? 'neutral' : 'success'}
      title={t(`receipt.titles.${receipt.documentType}`, { number: receipt.number })}
      message={joinDetails(formatDate(date, 'monthDayYear'), clientName)}
      actions={
        <AnchorButton icon={Download} href={getReceiptFilePath(token)}>
          {t('receipt.download')}
        </AnchorButton>
      }
    >
      {isVoided && <Notice tone="danger">{t('receipt.voided')}</Notice>}
      <Card>
        {lines.map((line, index) => (
          <CardRow
            key={index}
            title={line.description}
            subtitle={line.quantity > 1 && t('receipt.quantity', { quantity: line.quantity })}
          >
            {formatMoney(line.amountAgorot)}
          </CardRow>
        ))}
        {discountAgorot > 0 && (
          <CardRow title={t('receipt.discount')}>{formatMoney(-discountAgorot)}</CardRow>
        )}
        <CardRow title={<strong>{t('common.total')}</strong>}>{formatMoney(totalAgorot)}</CardRow>
      </Card>
      <Card>
        {tenders.map((tender, index) => (
          <CardRow
            key={index}
            title={t(`receipt.methods.${tender.method}`)}
            subtitle={tender.reference}
          >
            {formatMoney(tender.amountAgorot)}
          </CardRow>
        ))}
        <CardRow
          title={<strong>{t(receivedAgorot < 0 ? 'receipt.refunded' : 'receipt.received')}</strong>}
          subtitle={
            receipt.vatAgorot !== 0 &&
            t('receipt.vat', {
              percent: receipt.vatBasisPoints / 100,
              amount: formatMoney(Math.abs(receipt.vatAgorot)),
            })
          }
        >
          {formatMoney(Math.abs(receivedAgorot))}
        </CardRow>
      </Card>
      <BookAgainButton variant="text" />
    </StatusPage>
  );
}
