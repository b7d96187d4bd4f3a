import { Fragment, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeader } from '@/components';
import { useFormatters } from '@/hooks';
import type { Message } from '@/services/api/generated/api';

import { MessageStatusBadge } from './message-status-badge';
import { messageTypeIcons } from './message-type-icons';

interface MessageListProps {
  messages: Message[];
  selectedId?: string;
  onSelect: (messageId: string) => void;
}

/** Messages in one card per day. */
export function MessageList({ messages, selectedId, onSelect }: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime, toLocalDateTime } = useFormatters();
  const rows = useMemo(
    () => messages.map((message) => ({ message, ...toLocalDateTime(message.createdAt) })),
    [messages, toLocalDateTime],
  );
  const dates = [...new Set(rows.map((row) => row.date))];

  return dates.map((date) => (
    <Fragment key={date}>
      <SectionHeader title={formatRelativeDate(date)} />
      <ListCard>
        {rows
          .filter((row) => row.date === date)
          .map(({ message, minute }) => (
            <ListRow
              key={message.id}
              isLeadingOptional
              {...messageTypeIcons[message.type]}
              title={message.clientName}
              subtitle={`${t(`messages.types.${message.type}`)} · ${formatTime(minute)}`}
              trailing={<MessageStatusBadge message={message} />}
              isSelected={message.id === selectedId}
              onPress={() => onSelect(message.id)}
            />
          ))}
      </ListCard>
    </Fragment>
  ));
}
