import { formatMoney } from '@kavua/common/format-money';
import type { ReactElement } from 'react';
import { Shield } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { getServerTime } from '@/api/server-clock';
import { Notice } from '@/components/notice';
import { shiftInstant } from '@/utils/shift-instant';

import { assignSlotStaff, getQuote } from '../selection';
import { useBooking } from '../use-booking';

export function BookingTerms(): ReactElement {
  const { t } = useTranslation();
  const { business, selection, draft } = useBooking();
  const { depositAgorot } = getQuote(
    draft.slot ? assignSlotStaff(selection, draft.slot) : selection,
  );
  const { cancelWindowHours } = business.profile;
  const isInsideCancelWindow =
    draft.slot &&
    Date.parse(shiftInstant(draft.slot.startsAt, -cancelWindowHours * 60)) < getServerTime();
  return (
    <>
      {depositAgorot > 0 && (
        <Notice tone="neutral" icon={Shield}>
          {t('review.deposit', { amount: formatMoney(depositAgorot) })}
        </Notice>
      )}
      <p className="caption">
        {isInsideCancelWindow
          ? t(`appointment.afterDeadline.${depositAgorot > 0 ? 'withDeposit' : 'withoutDeposit'}`)
          : t('review.cancelWindow', { count: cancelWindowHours })}
      </p>
    </>
  );
}
