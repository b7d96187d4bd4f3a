import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PublicOffer } from '@/api/generated/schema';
import { AppointmentCard } from '@/components/appointment-card';
import { CardRow } from '@/components/card';
import { shiftInstant } from '@/utils/shift-instant';

export function OfferCard({ offer }: { offer: PublicOffer }): ReactElement {
  const { t } = useTranslation();
  const { status, clientName, startsAt, item, depositAgorot } = offer;
  const endsAt = shiftInstant(startsAt, item.durationMinutes);
  return (
    <AppointmentCard
      appointment={{ startsAt, endsAt, items: [item] }}
      subtitle={clientName}
      tone={status === 'pending' || status === 'accepted' ? 'success' : 'neutral'}
    >
      {status === 'pending' && depositAgorot > 0 && (
        <CardRow title={t('deposit.dueNow')}>{formatMoney(depositAgorot)}</CardRow>
      )}
    </AppointmentCard>
  );
}
