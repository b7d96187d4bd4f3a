import { useState, type ReactElement } from 'react';
import { CheckCircle } from 'react-feather';
import { useTranslation } from 'react-i18next';

import { requestBookingCode } from '@/api/booking-api';
import { getServerTime } from '@/api/server-clock';
import { InlineAction } from '@/components/inline-action';
import { ErrorNotice, Notice } from '@/components/notice';
import { useAction } from '@/hooks/use-action';
import { useCountdown } from '@/hooks/use-countdown';
import { formatCountdown } from '@/utils/format-countdown';

import { useBooking } from '../use-booking';

/** A new code invalidates the previous one, which can still be in transit. */
const resendDelayMs = 30_000;

export function ResendCode({ onResend }: { onResend: () => void }): ReactElement {
  const { t } = useTranslation();
  const { business, draft } = useBooking();
  const [sentAt, setSentAt] = useState(getServerTime);
  const [isResent, setIsResent] = useState(false);
  const remainingSeconds = useCountdown(sentAt + resendDelayMs);

  const resendCode = useAction(async () => {
    setIsResent(false);
    await requestBookingCode(business.profile.slug, { phone: draft.phone });
    setSentAt(getServerTime());
    setIsResent(true);
    onResend();
  });

  return (
    <>
      {isResent && (
        <Notice tone="success" icon={CheckCircle} role="status">
          {t('code.resent')}
        </Notice>
      )}
      <ErrorNotice error={resendCode.error} />
      <InlineAction
        prompt={t('code.noCode')}
        disabled={remainingSeconds > 0}
        isPending={resendCode.isPending}
        onClick={() => resendCode.run()}
      >
        {remainingSeconds > 0
          ? t('code.resendIn', { time: formatCountdown(remainingSeconds) })
          : t('code.resend')}
      </InlineAction>
    </>
  );
}
