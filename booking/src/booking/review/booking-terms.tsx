import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { Shield } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';

import { assignSlotStaff, getQuote } from '../selection';
import { useBooking } from '../use-booking';

export function BookingTerms(): ReactElement {
  const { t } = useTranslation();
  const { business, selection, draft } = useBooking();
  const { depositAgorot } = getQuote(
    draft.slot ? assignSlotStaff(selection, draft.slot) : selection,
  );
  return (
    <>
      {depositAgorot > 0 && (
        <Notice tone="neutral" icon={Shield}>
          {t('review.deposit', { amount: formatMoney(depositAgorot) })}
        </Notice>
      )}
      <p className="caption">
        {t('review.cancelWindow', { count: business.profile.cancelWindowHours })}{' '}
        {t(`review.afterWindow.${depositAgorot > 0 ? 'withDeposit' : 'withoutDeposit'}`)}
      </p>
    </>
  );
}
