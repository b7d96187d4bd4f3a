import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useIdempotencyKey, useSubmit, useToast } from '@/hooks';
import {
  useRecordDepositMutation,
  useRefundDepositMutation,
  useRejectDepositClaimMutation,
  useRequestDepositMutation,
  useRestoreBookingMutation,
  useWaiveDepositMutation,
  type DepositAction,
  type Tender,
} from '@/services/api/generated/api';

export type DepositCommand =
  | { action: 'record' | 'restore' | 'refund'; tender: Tender }
  | { action: 'request'; amountAgorot: number }
  | { action: 'waive' | 'reject_claim' };

interface DepositActionRunner {
  /** Asks first if the action can end in the appointment's cancellation. */
  runCommand: (command: DepositCommand) => Promise<void>;
  pendingAction?: DepositAction;
}

export function useDepositAction(id: string, onSuccess: () => void): DepositActionRunner {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess } = useToast();
  const { idempotencyKey } = useIdempotencyKey();
  const [lastAction, setLastAction] = useState<DepositAction>();
  const [record] = useRecordDepositMutation();
  const [restore] = useRestoreBookingMutation();
  const [refund] = useRefundDepositMutation();
  const [requestDeposit] = useRequestDepositMutation();
  const [waiveDeposit] = useWaiveDepositMutation();
  const [rejectClaim] = useRejectDepositClaimMutation();

  function sendCommand(command: DepositCommand): { unwrap: () => Promise<unknown> } {
    switch (command.action) {
      case 'request':
        return requestDeposit({ id, depositRequestInput: { amountAgorot: command.amountAgorot } });
      case 'waive':
        return waiveDeposit({ id });
      case 'reject_claim':
        return rejectClaim({ id });
      default: {
        const writePayment = { record, restore, refund }[command.action];
        return writePayment({ id, 'Idempotency-Key': idempotencyKey, tender: command.tender });
      }
    }
  }

  const { submit, isSubmitting } = useSubmit(
    async (command: DepositCommand) => {
      setLastAction(command.action);
      await sendCommand(command).unwrap();
      showSuccess(t(`register.deposit.results.${command.action}`));
    },
    { onSuccess },
  );

  async function confirmAction(action: DepositAction): Promise<boolean> {
    if (action !== 'request' && action !== 'reject_claim') return true;
    return confirm({
      title: t(`register.deposit.warnings.${action}.title`),
      message: t(`register.deposit.warnings.${action}.message`),
      confirmLabel: t(`register.deposit.actions.${action}`),
    });
  }

  return {
    runCommand: async (command) => {
      if (await confirmAction(command.action)) await submit(command);
    },
    pendingAction: isSubmitting ? lastAction : undefined,
  };
}
