import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconCircle, Screen, Text } from '@/components';
import { useAppNavigation, useFormatters } from '@/hooks';
import type { Payment } from '@/services/api/generated/api';
import { spacing } from '@/theme';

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

  // This screen replaces the success toast, which would cover its buttons.
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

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
      <Column align="center" gap={spacing.small} style={{ paddingBottom: spacing.screen }}>
        <IconCircle name="check" tone="primary" size={72} />
        <Text role="heading" preset="title" isCentered>
          {receipt
            ? t('register.done.received', { amount: formatMoney(receivedAgorot) })
            : t('register.done.completed')}
        </Text>
        <Text color="textSecondary" isCentered>
          {describeOutcome()}
        </Text>
      </Column>
      <ReceiptActions payment={payment} />
      <PaymentSummary payment={payment} />
    </Screen>
  );
}
