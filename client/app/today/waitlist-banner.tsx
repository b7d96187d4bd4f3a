import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Touchable } from '@/components';
import { useFormatters, useOpenRoute } from '@/hooks';
import type { WaitlistRefills } from '@/services/api/generated/api';

export function WaitlistBanner({ refills }: { refills: WaitlistRefills }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { formatMoney } = useFormatters();
  const { bookingCount, valueAgorot } = refills;
  if (bookingCount === 0) return null;

  return (
    <Touchable onPress={() => openRoute('Waitlist')}>
      <Banner
        tone="success"
        icon="zap"
        title={t('today.waitlist.refilled', { count: bookingCount })}
        message={
          valueAgorot
            ? t('today.waitlist.periodWithValue', { amount: formatMoney(valueAgorot) })
            : t('today.waitlist.period')
        }
      />
    </Touchable>
  );
}
