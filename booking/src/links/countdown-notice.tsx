import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Clock } from 'react-feather';

import type { Instant } from '@/api/generated/schema';
import { Notice } from '@/components/notice';
import { useCountdown } from '@/hooks/use-countdown';
import { formatCountdown } from '@/utils/format-countdown';

interface CountdownNoticeProps {
  label: string;
  deadline: Instant;
  onExpire: () => unknown;
}

export function CountdownNotice({ label, deadline, onExpire }: CountdownNoticeProps): ReactElement {
  const remainingSeconds = useCountdown(Date.parse(deadline));
  const isExpired = remainingSeconds === 0;
  const reportExpiry = useEffectEvent(onExpire);

  useEffect(() => {
    if (isExpired) reportExpiry();
  }, [isExpired]);

  return (
    <Notice tone="warning" icon={Clock} role="timer">
      {label} <strong className="tabular">{formatCountdown(remainingSeconds)}</strong>
    </Notice>
  );
}
