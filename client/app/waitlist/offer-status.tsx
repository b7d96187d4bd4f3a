import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ProgressBar } from '@/components';
import { useNow } from '@/hooks';
import type { WaitlistOffer } from '@/services/api/generated/api';

const minuteMs = 60_000;

function useCountdown(offer: WaitlistOffer): { minutesLeft: number; fractionLeft: number } {
  const now = useNow(5000);
  const expiresAt = Date.parse(offer.expiresAt);
  const durationMs = expiresAt - Date.parse(offer.createdAt);
  const remainingMs = Math.min(Math.max(expiresAt - now, 0), durationMs);
  return { minutesLeft: Math.ceil(remainingMs / minuteMs), fractionLeft: remainingMs / durationMs };
}

function CountdownBadge({ offer }: { offer: WaitlistOffer }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      tone="warning"
      label={t('waitlist.minutesLeft', { minutes: useCountdown(offer).minutesLeft })}
    />
  );
}

export function CountdownBar({ offer }: { offer: WaitlistOffer }): ReactNode {
  return <ProgressBar height={4} progress={useCountdown(offer).fractionLeft} />;
}

export function OfferBadge({ offer }: { offer: WaitlistOffer }): ReactNode {
  const { t } = useTranslation();
  if (offer.status === 'pending') return <CountdownBadge offer={offer} />;
  return (
    <Badge
      tone={offer.status === 'accepted' ? 'success' : 'neutral'}
      label={t(`waitlist.offerStatuses.${offer.status}`)}
    />
  );
}
