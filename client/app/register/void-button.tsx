import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useIdempotencyKey, useSubmit } from '@/hooks';
import { useVoidPaymentMutation, type Payment } from '@/services/api/generated/api';

import { describeVoid } from './payment-text';

export function VoidButton({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation();
  const { idempotencyKey } = useIdempotencyKey();
  const [voidPayment] = useVoidPaymentMutation();
  const { submit, isSubmitting } = useSubmit(
    () => voidPayment({ id: payment.id, 'Idempotency-Key': idempotencyKey }).unwrap(),
    {
      confirmation: {
        title: t('register.payment.voidTitle'),
        message: describeVoid(t, payment),
        confirmLabel: t('register.payment.void'),
        cancelLabel: t('register.payment.keep'),
        isDestructive: true,
      },
      successMessage: t('register.payment.voidDone'),
    },
  );

  return (
    <Button
      variant="dangerLink"
      icon="slash"
      label={t('register.payment.void')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={submit}
    />
  );
}
