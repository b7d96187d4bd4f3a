import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { Badge, Column, ListRow, Text } from '@/components';
import { useFormatters } from '@/hooks';
import type { Payment } from '@/services/api/generated/api';

import { lineIcons } from './payment-line-row';
import { methodIcons } from './payment-methods';

interface PaymentRowProps {
  payment: Payment;
  showDate: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function PaymentRow({ payment, showDate, ...rowProps }: PaymentRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRelativeDate, formatTime, toLocalDateTime } = useFormatters();
  const { kind, receipt, isVoided } = payment;
  const methods = [...new Set(payment.tenders.map((tender) => tender.method))].filter(
    (method) => method !== 'deposit_credit',
  );
  const [firstLine] = payment.lines;

  return (
    <ListRow
      {...rowProps}
      {...(methods.length > 0 ? methodIcons[methods[0]] : lineIcons[firstLine.kind])}
      isLeadingOptional
      title={payment.clientName ?? t('register.walkIn')}
      subtitle={joinDetails(
        showDate
          ? formatRelativeDate(payment.date)
          : formatTime(toLocalDateTime(payment.createdAt).minute),
        methods.map((method) => t(`register.methods.${method}`)).join(' + '),
        receipt ? t('register.receipt.number', { number: receipt.number }) : firstLine.description,
      )}
      trailing={
        <Column align="flex-end" gap={0}>
          <Text preset="label" color={isVoided ? 'textSecondary' : 'text'}>
            {formatMoney(payment.receivedAgorot)}
          </Text>
          {isVoided && <Badge tone="danger" label={t('register.payment.voided')} />}
          {!isVoided && kind !== 'sale' && <Badge label={t(`register.payment.kinds.${kind}`)} />}
        </Column>
      }
    />
  );
}
