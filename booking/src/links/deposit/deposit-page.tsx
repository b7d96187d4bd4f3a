import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { Clock } from 'react-feather';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';

import { claimDepositPaid, getLinkedDeposit } from '@/api/link-api';
import { AppointmentCard, getTotalAgorot } from '@/components/appointment-card';
import { CardRow } from '@/components/card';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { useAction } from '@/hooks/use-action';
import { useFormatters } from '@/hooks/use-formatters';
import { Page } from '@/layout/page';
import { PageTitle } from '@/layout/page-title';
import { QueryFallback } from '@/layout/query-fallback';
import { StatusPage } from '@/layout/status-page';
import { TopBar } from '@/layout/top-bar';

import { ChangeActions } from '../appointment/change-actions';
import { CountdownNotice } from '../countdown-notice';
import type { AppointmentLinkProps } from '../link-props';
import { PaymentMethods } from './payment-methods';

/** An appointment that is held until its deposit is paid. */
export function DepositPage(props: AppointmentLinkProps): ReactElement {
  const { token, appointment, onRefresh } = props;
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  // The appointment is polled, so a hold extended on another device reloads the deposit too.
  const depositQuery = useSWR(
    ['deposit', token, appointment.holdExpiresAt],
    () => getLinkedDeposit(token),
    { keepPreviousData: true },
  );
  const claim = useAction(
    () => depositQuery.mutate(claimDepositPaid(token), { revalidate: false }),
    onRefresh,
  );

  if (!depositQuery.data) return <QueryFallback query={depositQuery} />;
  const {
    amountAgorot,
    isClaimed,
    paymentDetails,
    holdExpiresAt = appointment.startsAt,
  } = depositQuery.data;
  const amount = formatMoney(amountAgorot);
  const summary = (
    <AppointmentCard appointment={appointment} subtitle={appointment.clientName}>
      <CardRow title={t(isClaimed ? 'deposit.label' : 'deposit.dueNow')}>{amount}</CardRow>
      <CardRow title={t('deposit.dueLater')}>
        {formatMoney(Math.max(0, getTotalAgorot(appointment.items) - amountAgorot))}
      </CardRow>
    </AppointmentCard>
  );
  const options = (
    <>
      <PaymentMethods details={paymentDetails} />
      <ChangeActions {...props} />
    </>
  );

  if (isClaimed) {
    return (
      <StatusPage
        icon={Clock}
        tone="warning"
        title={t('deposit.claimed.title')}
        message={t('deposit.claimed.message', { deadline: formatInstant(holdExpiresAt) })}
      >
        {summary}
        {options}
      </StatusPage>
    );
  }
  return (
    <Page
      header={<TopBar progress={0.94} />}
      aside={summary}
      actions={
        <>
          <ErrorNotice error={claim.error} />
          <WriteButton isPending={claim.isPending} onClick={() => claim.run()}>
            {t('deposit.claim')}
          </WriteButton>
        </>
      }
    >
      <PageTitle>{t('deposit.title', { amount })}</PageTitle>
      <CountdownNotice
        label={t('deposit.countdown')}
        deadline={holdExpiresAt}
        onExpire={onRefresh}
      />
      <div className="narrow-only">{summary}</div>
      {options}
    </Page>
  );
}
