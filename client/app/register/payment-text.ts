import type { TFunction } from 'i18next';

import { formatMoney } from '@kavua/common/format-money';
import { joinDetails } from '@kavua/common/join-details';
import type { Payment, Receipt, Tender } from '@/services/api/generated/api';

export function describeReceipt(t: TFunction, { documentType, number }: Receipt): string {
  return t(`register.receipt.documents.${documentType}`, { number });
}

export function describeTender(t: TFunction, { method, reference }: Tender): string {
  return joinDetails(
    t(`register.methods.${method}`),
    reference && t('register.referenceOf', { reference }),
  );
}

/** Names every consequence of voiding `payment`. */
export function describeVoid(t: TFunction, payment: Payment): string {
  const { kind, appointmentId, lines, receivedAgorot } = payment;
  return [
    receivedAgorot > 0 && t('register.payment.voidRefund', { amount: formatMoney(receivedAgorot) }),
    lines.some((line) => line.punchCardVisit) && t('register.payment.voidRedemption'),
    lines.some((line) => line.kind === 'punch_card') && t('register.payment.voidCard'),
    kind === 'sale' && appointmentId && t('register.payment.voidAppointment'),
    t('register.payment.voidFinal'),
  ]
    .filter(Boolean)
    .join(' ');
}
