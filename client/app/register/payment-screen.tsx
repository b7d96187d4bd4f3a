import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@kavua/common/join-details';
import { Avatar, Badge, Column, ListCard, ListRow, QueryView, Screen, Text } from '@/components';
import { useAppNavigation, useFormatters, useStaff } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useGetPaymentQuery, type Payment } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { styles } from './payment-screen-styles';
import { PaymentSummary } from './payment-summary';
import { describeReceipt } from './payment-text';
import { ReceiptActions } from './receipt-actions';
import { VoidButton } from './void-button';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactNode {
  return <PaymentPane paymentId={route.params.paymentId} header="back" />;
}

/** The payment screen, or with `header="none"` the Register tab's detail pane. */
export function PaymentPane({
  paymentId,
  header,
}: {
  paymentId: string;
  header: 'back' | 'none';
}): ReactNode {
  const { t } = useTranslation();
  const query = useGetPaymentQuery({ id: paymentId });
  const kind = query.currentData?.kind;

  return (
    <Screen
      header={header}
      hasOfflineBanner={header === 'back'}
      title={t(kind ? `register.payment.kinds.${kind}` : 'register.payment.title')}
    >
      <QueryView query={query}>
        {(payment) => (
          <>
            <PaymentHeading payment={payment} />
            <ReceiptActions payment={payment} />
            <RelatedRecords payment={payment} />
            <PaymentSummary payment={payment} />
            {payment.kind !== 'refund' && !payment.isVoided && (
              <VoidButton key={payment.id} payment={payment} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PaymentHeading({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatters();
  const name = useStaff().staffById.get(payment.createdByStaffId)?.name;

  return (
    <Column align="center" gap={spacing.tiny} style={styles.heading}>
      {payment.isVoided && (
        <Badge tone="danger" icon="slash" label={t('register.payment.voided')} />
      )}
      <Text preset="display" style={payment.isVoided && styles.voidedAmount}>
        {formatMoney(payment.receivedAgorot)}
      </Text>
      {payment.receipt && (
        <Text preset="label" isCentered>
          {describeReceipt(t, payment.receipt)}
        </Text>
      )}
      <Text preset="caption" isCentered>
        {joinDetails(
          formatInstant(payment.createdAt),
          name && t('register.payment.recordedBy', { name }),
        )}
      </Text>
    </Column>
  );
}

function RelatedRecords({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clientId, clientName = '', refundedPaymentId } = payment;
  if (!clientId && !refundedPaymentId) return null;

  return (
    <ListCard>
      {clientId && (
        <ListRow
          leading={<Avatar name={clientName} />}
          title={clientName}
          subtitle={t('register.payment.clientFile')}
          onPress={() => navigation.push('ClientFile', { clientId })}
        />
      )}
      {refundedPaymentId && (
        <ListRow
          icon="corner-up-left"
          title={t('register.payment.refundedPayment')}
          onPress={() => navigation.push('Payment', { paymentId: refundedPaymentId })}
        />
      )}
    </ListCard>
  );
}
