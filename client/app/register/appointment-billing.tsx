import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '@kavua/common/format-money';
import { ActionButton, Banner, Button, ListRow } from '@/components';
import { useAppNavigation, useDisclosure, useFormatters, useHasPermission } from '@/hooks';
import {
  useGetAppointmentBillingQuery,
  type Appointment,
  type AppointmentBilling,
} from '@/services/api/generated/api';

import { DepositSheet } from './deposit-sheet';
import { depositTones, getDepositState } from './deposit-state';
import { describeTender } from './payment-text';

interface BillingProps {
  appointment: Appointment;
}

function useBilling({ id }: Appointment): AppointmentBilling | undefined {
  // `isLateToCancel` changes with time alone, so a cached response can be wrong.
  return useGetAppointmentBillingQuery({ id }, { refetchOnMountOrArgChange: true }).currentData;
}

/** Reports whether `DepositRow` renders anything. */
export function hasDepositRow({ depositStatus, depositAgorot, isEditable }: Appointment): boolean {
  return depositStatus !== 'none' || (isEditable && depositAgorot > 0);
}

/** The deposit's state. It opens the deposit's actions if there are any, and else its payment. */
export function DepositRow({ appointment }: BillingProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const navigation = useAppNavigation();
  const sheet = useDisclosure();
  const { deposit, isClaimed, depositActions = [] } = useBilling(appointment) ?? {};
  if (!hasDepositRow(appointment)) return null;

  const { id, status, depositStatus, depositAgorot, holdExpiresAt } = appointment;
  const state = getDepositState(depositStatus, { isClaimed, isHeld: status === 'requested' });
  const hasActions = depositActions.length > 0;
  const openPayment = deposit && (() => navigation.push('Payment', { paymentId: deposit.id }));

  function describeDeposit(): string | undefined {
    if (holdExpiresAt)
      return t('register.deposit.heldUntil', { time: formatInstant(holdExpiresAt) });
    if (deposit) return describeTender(t, deposit.tenders[0]);
    return depositActions.includes('request') ? t('register.deposit.optional') : undefined;
  }

  return (
    <>
      <ListRow
        icon="shield"
        tone={depositTones[state]}
        title={t(`register.deposit.states.${state}`)}
        subtitle={describeDeposit()}
        value={
          state === 'none'
            ? undefined
            : formatMoney(state === 'paid' ? -depositAgorot : depositAgorot)
        }
        hasChevron={hasActions}
        onPress={hasActions ? sheet.open : openPayment}
      />
      {sheet.isOpen && <DepositSheet {...appointment} appointmentId={id} onClose={sheet.close} />}
    </>
  );
}

/** Charges the appointment or, while it is a hold, settles its deposit. */
export function ChargeButton({ appointment }: BillingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const billing = useBilling(appointment);
  const sheet = useDisclosure();
  const canUseRegister = useHasPermission('register');
  const isHeld = appointment.status === 'requested';
  const isChargeable = appointment.allowedStatuses.includes('completed');
  if (!canUseRegister || !(isHeld || isChargeable)) return null;

  function getLabel(): string {
    if (isHeld) return t('register.deposit.review');
    if (billing?.dueAgorot)
      return t('register.charge.buttonAmount', { amount: formatMoney(billing.dueAgorot) });
    return t(billing?.usesPunchCard ? 'register.charge.buttonPunchCard' : 'register.charge.button');
  }

  return (
    <>
      <Button
        label={getLabel()}
        requiresConnection
        onPress={
          isHeld
            ? sheet.open
            : () => navigation.navigate('Charge', { appointmentId: appointment.id })
        }
      />
      {sheet.isOpen && (
        <DepositSheet {...appointment} appointmentId={appointment.id} onClose={sheet.close} />
      )}
    </>
  );
}

/** Opens the appointment's sale, or its deposit before that. Hidden while there is neither. */
export function ReceiptAction({ appointment }: BillingProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const billing = useBilling(appointment);
  const payment = billing?.sale ?? billing?.deposit;
  if (!payment) return null;

  return (
    <ActionButton
      icon="file-text"
      label={t(payment.receipt ? 'register.receipt.title' : 'register.payment.title')}
      onPress={() => navigation.push('Payment', { paymentId: payment.id })}
    />
  );
}

/** Says what a cancellation or a no-show will do to a paid deposit. */
export function DepositOutcomeNote({
  appointment,
  reason,
}: BillingProps & { reason: 'client' | 'business' | 'no_show' }): ReactNode {
  const { t } = useTranslation();
  const billing = useBilling(appointment);
  if (billing?.depositStatus !== 'paid') return null;

  const isForfeited = reason === 'no_show' || (reason === 'client' && billing.isLateToCancel);
  const amount = formatMoney(billing.depositAgorot);
  return (
    <Banner
      icon="shield"
      tone="warning"
      message={t(isForfeited ? 'register.deposit.willKeep' : 'register.deposit.willRefund', {
        amount,
      })}
    />
  );
}
