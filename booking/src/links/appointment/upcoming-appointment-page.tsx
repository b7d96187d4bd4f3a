import { getFirstName } from '@kavua/common/format-contact';
import type { ReactElement } from 'react';
import { Calendar, Check } from 'react-feather';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import type { ManagedAppointment } from '@/api/generated/schema';
import { confirmArrival, getCalendarFilePath } from '@/api/link-api';
import { AnchorButton } from '@/components/button';
import { Card } from '@/components/card';
import { ContactRows } from '@/components/contact-rows';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { StatusPage } from '@/layout/status-page';

import { BookAgainButton } from '../book-again-button';
import type { AppointmentLinkProps } from '../link-props';
import { ChangeActions } from './change-actions';
import { ManagedAppointmentCard } from './managed-appointment-card';

function getHeadlineKey(
  { status }: ManagedAppointment,
  path: string,
): 'confirmed' | 'booked' | 'moved' | 'upcoming' {
  if (status === 'confirmed') return status;
  if (path === '/booked') return 'booked';
  return path === '/moved' ? 'moved' : 'upcoming';
}

export function UpcomingAppointmentPage(props: AppointmentLinkProps): ReactElement {
  const { token, appointment, onChange, onRefresh } = props;
  const { t } = useTranslation();
  const [path] = useLocation();
  const headlineKey = getHeadlineKey(appointment, path);
  const confirmation = useAction(() => confirmArrival(token).then(onChange), onRefresh);
  const shouldShowConfirmButton = headlineKey === 'upcoming' && appointment.canConfirm;

  const calendarButton = (
    <AnchorButton
      variant={shouldShowConfirmButton ? 'secondary' : 'primary'}
      icon={Calendar}
      href={getCalendarFilePath(token)}
    >
      {t('appointment.addToCalendar')}
    </AnchorButton>
  );
  const confirmButton = (
    <WriteButton icon={Check} isPending={confirmation.isPending} onClick={() => confirmation.run()}>
      {t('appointment.confirmArrival')}
    </WriteButton>
  );

  return (
    <StatusPage
      icon={headlineKey === 'upcoming' ? Calendar : Check}
      tone="success"
      title={t(`appointment.${headlineKey}.title`)}
      message={t(`appointment.${headlineKey}.message`, {
        name: getFirstName(appointment.clientName),
      })}
      actions={
        <>
          <ErrorNotice error={confirmation.error} />
          {shouldShowConfirmButton ? confirmButton : calendarButton}
        </>
      }
    >
      <ManagedAppointmentCard appointment={appointment} />
      {shouldShowConfirmButton && calendarButton}
      <ChangeActions {...props} />
      <Card>
        <ContactRows />
      </Card>
      <BookAgainButton variant="text" />
    </StatusPage>
  );
}
