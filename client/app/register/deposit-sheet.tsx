import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, MoneyField, QueryView, Row, Sheet, Text } from '@/components';
import { useFormatters, useGuardedClose, useToast } from '@/hooks';
import {
  useGetAppointmentBillingQuery,
  type AppointmentBilling,
  type DepositAction,
} from '@/services/api/generated/api';

import { depositTones, getDepositState } from './deposit-state';
import { MethodFields, type MethodChoice } from './method-fields';
import { useDepositAction, type DepositCommand } from './use-deposit-action';

interface DepositSheetProps {
  appointmentId: string;
  clientName: string;
  clientPhone?: string;
  startsAt: string;
  onClose: () => void;
}

interface DepositValues extends MethodChoice {
  amountAgorot?: number | null;
}

/** Returns null if a field that `action` needs is empty. */
function toCommand(
  action: DepositAction,
  { amountAgorot, method, reference }: DepositValues,
): DepositCommand | null {
  if (action === 'waive' || action === 'reject_claim') return { action };
  if (!amountAgorot) return null;
  if (action === 'request') return { action, amountAgorot };
  return method ? { action, tender: { amountAgorot, method, reference } } : null;
}

/** Shows a deposit's state and the actions that the server allows on it. */
export function DepositSheet({
  appointmentId,
  clientName,
  clientPhone,
  startsAt,
  onClose,
}: DepositSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant, formatPhone } = useFormatters();
  const { showError } = useToast();
  const query = useGetAppointmentBillingQuery({ id: appointmentId });
  const { runCommand, pendingAction } = useDepositAction(appointmentId, onClose);
  const [edits, setEdits] = useState<DepositValues>({});
  const [attemptedAction, setAttemptedAction] = useState<DepositAction>();
  const closeSheet = useGuardedClose(Boolean(edits.reference), onClose);
  const [mainAction, ...otherActions] = query.data?.depositActions ?? [];
  const values: DepositValues = {
    amountAgorot: query.data?.depositAgorot,
    method: query.data?.deposit?.tenders[0].method,
    ...edits,
  };

  async function attemptAction(action: DepositAction): Promise<void> {
    const command = toCommand(action, values);
    setAttemptedAction(command ? undefined : action);
    if (command) return runCommand(command);
    // The fields can be scrolled out of view.
    showError(t(values.amountAgorot ? 'register.methodRequired' : 'register.amountRequired'));
  }

  function renderButton(action: DepositAction): ReactNode {
    return (
      <Button
        key={action}
        variant={action === mainAction ? 'primary' : 'secondary'}
        isFlexible={action !== mainAction}
        label={t(`register.deposit.actions.${action}`)}
        requiresConnection
        isLoading={action === pendingAction}
        onPress={() => attemptAction(action)}
      />
    );
  }

  function renderFields({
    depositStatus,
    isClaimed,
    depositActions,
    deposit,
  }: AppointmentBilling): ReactNode {
    const state = getDepositState(depositStatus, {
      isClaimed,
      isHeld: depositActions.includes('waive'),
    });
    return (
      <>
        <Banner
          tone={depositTones[state]}
          title={`${t(`register.deposit.states.${state}`)}.`}
          message={t(`register.deposit.hints.${state}`)}
        />
        {mainAction && (
          <>
            <MoneyField
              label={t('register.amount')}
              editable={!deposit}
              value={values.amountAgorot}
              error={
                attemptedAction && !values.amountAgorot ? t('register.amountRequired') : undefined
              }
              onChange={(amountAgorot) => setEdits({ ...edits, amountAgorot })}
            />
            <Text weight="medium">{t('register.deposit.method')}</Text>
            <MethodFields
              value={values}
              isValidated={attemptedAction !== undefined && attemptedAction !== 'request'}
              onChange={setEdits}
            />
          </>
        )}
      </>
    );
  }

  return (
    <Sheet
      isOpen
      title={t('register.deposit.title', { name: clientName })}
      onClose={closeSheet}
      footer={
        mainAction && (
          <>
            {renderButton(mainAction)}
            {otherActions.length > 0 && <Row align="stretch">{otherActions.map(renderButton)}</Row>}
          </>
        )
      }
    >
      <Text color="textSecondary">
        {t('register.deposit.appointmentAt', { time: formatInstant(startsAt) })}
        {clientPhone && `\n${formatPhone(clientPhone)}`}
      </Text>
      <QueryView query={query} isCompact>
        {renderFields}
      </QueryView>
    </Sheet>
  );
}
