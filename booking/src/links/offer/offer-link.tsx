import type { ReactElement } from 'react';
import { Bell, Check, Clock } from 'react-feather';
import { useTranslation } from 'react-i18next';
import { useLocation } from 'wouter';

import type { FormSubmission, OfferStatus } from '@/api/generated/schema';
import { acceptOffer, declineOffer, getOffer } from '@/api/link-api';
import { RouteButton } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { WriteButton } from '@/components/write-button';
import { BookingFormPage } from '@/health-form/booking-form-page';
import { useAction } from '@/hooks/use-action';
import { QueryFallback } from '@/layout/query-fallback';
import { StatusPage, type StatusAppearance } from '@/layout/status-page';
import { TopBar } from '@/layout/top-bar';

import { BookAgainButton } from '../book-again-button';
import { CountdownNotice } from '../countdown-notice';
import type { LinkProps } from '../link-props';
import { getConfirmationPath } from '../paths';
import { useLinkQuery } from '../use-link-query';
import { OfferCard } from './offer-card';

const appearances: Record<OfferStatus, StatusAppearance> = {
  pending: { icon: Bell, tone: 'success' },
  accepted: { icon: Check, tone: 'success' },
  declined: { icon: Bell },
  expired: { icon: Clock },
  withdrawn: { icon: Clock },
};

export function OfferLink({ token }: LinkProps): ReactElement {
  const { t } = useTranslation();
  const [path, navigate] = useLocation();
  const query = useLinkQuery(token, getOffer, ({ status }) => status === 'pending');
  const refreshOffer = (): Promise<unknown> => query.mutate();
  const acceptance = useAction(bookOffer, refreshOffer);
  const decline = useAction(() => query.mutate(declineOffer(token), { revalidate: false }));

  /** For an accepted offer, the server returns a new link to the same appointment. */
  async function bookOffer(form?: FormSubmission): Promise<void> {
    const { linkToken } = await acceptOffer(token, { form });
    navigate(getConfirmationPath(linkToken), { replace: true });
  }

  const offer = query.data;
  if (!offer) return <QueryFallback query={query} />;
  const isPending = offer.status === 'pending';
  const isFormRequired = isPending && offer.isFormRequired;
  const card = <OfferCard offer={offer} />;

  if (isFormRequired && path === '/health-form') {
    return (
      <BookingFormPage
        header={<TopBar backPath="/" />}
        aside={card}
        signerName={offer.clientName}
        onSubmit={bookOffer}
      />
    );
  }

  const offerActions = (
    <>
      <ErrorNotice error={acceptance.error ?? decline.error} />
      <div className="button-row">
        {isPending && (
          <WriteButton
            variant="secondary"
            disabled={acceptance.isPending}
            isPending={decline.isPending}
            onClick={() => decline.run()}
          >
            {t('offer.decline')}
          </WriteButton>
        )}
        {isFormRequired ? (
          <RouteButton href="/health-form">{t('offer.accept')}</RouteButton>
        ) : (
          <WriteButton
            disabled={decline.isPending}
            isPending={acceptance.isPending}
            onClick={() => acceptance.run()}
          >
            {t(isPending ? 'offer.accept' : 'offer.viewAppointment')}
          </WriteButton>
        )}
      </div>
    </>
  );
  return (
    <StatusPage
      {...appearances[offer.status]}
      title={t(`offer.${offer.status}.title`)}
      message={t(`offer.${offer.status}.message`)}
      actions={isPending || offer.status === 'accepted' ? offerActions : <BookAgainButton />}
    >
      {isPending && (
        <CountdownNotice
          label={t('offer.countdown')}
          deadline={offer.expiresAt}
          onExpire={refreshOffer}
        />
      )}
      {card}
    </StatusPage>
  );
}
