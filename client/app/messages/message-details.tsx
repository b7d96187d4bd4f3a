import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Banner, IconButton, ListRow, Row, Text } from '@/components';
import { useAppNavigation, useFormatters, usePhoneLinks } from '@/hooks';
import type { Message } from '@/services/api/generated/api';

import { FailedMessageActions } from './failed-message-actions';
import { MessageBubble } from './message-bubble';
import { MessageStatusBadge } from './message-status-badge';

interface MessageDetailsProps {
  message: Message;
  onClose: () => void;
}

export function MessageDetails({ message, onClose }: MessageDetailsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatInstant, formatPhone } = useFormatters();
  const { callPhone } = usePhoneLinks();
  const wasSent = message.status === 'sent' || message.status === 'delivered';
  const time = formatInstant(message.createdAt);

  function openClientFile(): void {
    onClose();
    navigation.navigate('ClientFile', { clientId: message.clientId });
  }

  return (
    <>
      <ListRow
        title={message.clientName}
        subtitle={formatPhone(message.phone)}
        leading={<Avatar name={message.clientName} />}
        action={
          <IconButton
            icon="phone"
            tone="success"
            label={t('messages.call')}
            onPress={() => callPhone(message.phone)}
          />
        }
        onPress={openClientFile}
      />
      {message.body ? <MessageBubble text={message.body} language={message.language} /> : null}
      <Row canWrap justify="space-between">
        <Text preset="caption">
          {wasSent ? `${time} · ${t(`messages.channels.${message.channel}`)}` : time}
        </Text>
        <MessageStatusBadge message={message} />
      </Row>
      {message.status === 'skipped' && <Banner message={t('messages.skippedHint')} />}
      {message.status === 'failed' && message.resolution !== 'retried' && (
        <>
          <Banner tone="danger" message={t('messages.failedHint')} />
          <FailedMessageActions message={message} onResolved={onClose} />
        </>
      )}
    </>
  );
}
