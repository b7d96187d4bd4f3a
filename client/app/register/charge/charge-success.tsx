import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components';
import { useFormatters } from '@/hooks';
import { useAppNavigation } from '@/navigation/navigation-hooks';
import type { Payment } from '@/services/api/generated/api';

import { PaymentSummary } from '../payment-summary';
import { describeReceipt } from '../payment-text';
import { ReceiptActions } from '../receipt-actions';

export interface ChargeResult {
  payment: Payment;
  isReceiptSent: boolean;
}

export function ChargeSuccess({ payment, isReceiptSent }: ChargeResult): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { receipt, clientId, clientName = '', appointmentId, receivedAgorot } = payment;

  function describeOutcome(): string {
    if (!receipt) return t('register.done.noReceipt');
    const document = describeReceipt(t, receipt);
    return isReceiptSent
      ? t('register.done.receiptSent', { document, name: clientName })
      : t('register.done.receiptIssued', { document });
  }

  return (
    <Screen
      header="close"
      footer={
        <>
          {clientId && (
            <Button
              icon="calendar"
              label={t('register.done.bookNext')}
              onPress={() =>
                navigation.replace('NewAppointment', {
                  clientId,
                  rebookAppointmentId: appointmentId,
                })
              }
            />
          )}
          <Button
            variant={clientId ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <EmptyState
        isCompact
        icon="check"
        title={
          receipt
            ? t('register.done.received', { amount: formatMoney(receivedAgorot) })
            : t('register.done.completed')
        }
        message={describeOutcome()}
      />
      <ReceiptActions payment={payment} />
      <PaymentSummary payment={payment} />
    </Screen>
  );
}
