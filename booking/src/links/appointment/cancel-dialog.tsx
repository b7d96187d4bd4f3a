import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelManagedAppointment } from '@/api/link-api';
import { Dialog } from '@/components/dialog';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { useFormatters } from '@/hooks/use-formatters';

import type { AppointmentLinkProps } from '../link-props';

export function CancelDialog({
  token,
  appointment,
  onChange,
  onRefresh,
  onClose,
}: AppointmentLinkProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { startsAt, depositStatus, depositAgorot } = appointment;
  const cancellation = useAction(() => cancelManagedAppointment(token).then(onChange), onRefresh);
  return (
    <Dialog
      title={t('cancellation.title')}
      dismissLabel={t('cancellation.dismiss')}
      onClose={onClose}
    >
      <p className="secondary">{t('cancellation.message', { time: formatInstant(startsAt) })}</p>
      {(depositStatus === 'paid' || depositStatus === 'requested') && (
        <p>{t(`cancellation.deposit.${depositStatus}`, { amount: formatMoney(depositAgorot) })}</p>
      )}
      <ErrorNotice error={cancellation.error} />
      <WriteButton
        variant="danger"
        isPending={cancellation.isPending}
        onClick={() => cancellation.run()}
      >
        {t('cancellation.action')}
      </WriteButton>
    </Dialog>
  );
}
