import { useState, type ReactElement } from 'react';
import { Info } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { Button, RouteButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { useFormatters } from '@/hooks/use-formatters';

import type { AppointmentLinkProps } from '../link-props';
import { CancelDialog } from './cancel-dialog';

/** Reschedule and Cancel where the server allows them, and the terms of a change. */
export function ChangeActions(props: AppointmentLinkProps): ReactElement {
  const { canReschedule, canCancel, changeDeadline, depositStatus } = props.appointment;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const [isCancelling, setIsCancelling] = useState(false);
  const terms = depositStatus === 'none' ? 'withoutDeposit' : 'withDeposit';

  return (
    <>
      {canCancel && (
        <div className="button-row">
          {canReschedule && (
            <RouteButton variant="secondary" href="/reschedule">
              {t('appointment.reschedule')}
            </RouteButton>
          )}
          <Button variant="secondary" aria-haspopup="dialog" onClick={() => setIsCancelling(true)}>
            {t('appointment.cancel')}
          </Button>
        </div>
      )}
      {canReschedule ? (
        <p className="caption">
          {t(`appointment.beforeDeadline.${terms}`, { deadline: formatInstant(changeDeadline) })}
        </p>
      ) : (
        <Notice tone="neutral" icon={Info} role="status">
          {t(`appointment.afterDeadline.${terms}`)}
        </Notice>
      )}
      {isCancelling && canCancel && (
        <CancelDialog {...props} onClose={() => setIsCancelling(false)} />
      )}
    </>
  );
}
