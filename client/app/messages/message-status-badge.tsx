import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components';
import type { Message, MessageStatus } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

const statusTones: Record<MessageStatus, ToneName> = {
  queued: 'warning',
  sent: 'neutral',
  delivered: 'success',
  failed: 'danger',
  skipped: 'neutral',
};

export function MessageStatusBadge({
  message: { status, resolution },
}: {
  message: Message;
}): ReactNode {
  const { t } = useTranslation();
  if (status === 'failed' && resolution)
    return <Badge label={t(`messages.resolutions.${resolution}`)} />;
  return <Badge label={t(`messages.statuses.${status}`)} tone={statusTones[status]} />;
}
