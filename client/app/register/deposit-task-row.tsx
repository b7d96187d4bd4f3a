import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow } from '@/components';
import { useDisclosure, useFormatters } from '@/hooks';
import type { DepositTask } from '@/services/api/generated/api';

import { DepositSheet } from './deposit-sheet';
import { depositTones } from './deposit-state';

/** A deposit to review or to refund. */
export function DepositTaskRow({ task }: { task: DepositTask }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatMoney } = useFormatters();
  const sheet = useDisclosure();
  const isRefund = task.kind === 'refund_due';
  const title = t(`register.deposit.tasks.${task.kind}`, {
    name: task.clientName,
    amount: formatMoney(task.amountAgorot),
  });
  const label = t(isRefund ? 'register.deposit.taskRefund' : 'register.deposit.taskReview');

  return (
    <>
      <ListRow
        isLeadingOptional
        icon={isRefund ? 'corner-up-left' : 'shield'}
        tone={depositTones[task.kind]}
        title={title}
        subtitle={formatInstant(task.startsAt)}
        action={
          <Button
            variant="tinted"
            isSmall
            requiresConnection
            label={label}
            accessibilityLabel={`${label}: ${title}`}
            onPress={sheet.open}
          />
        }
      />
      {sheet.isOpen && <DepositSheet {...task} onClose={sheet.close} />}
    </>
  );
}
