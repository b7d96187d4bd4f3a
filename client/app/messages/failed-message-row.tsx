import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Sheet } from '@/components';
import { useDisclosure, useFormatters, usePhoneLinks } from '@/hooks';
import type { Message } from '@/services/api/generated/api';

import { MessageDetails } from './message-details';

/** A task on Today. It shows the time of the message's appointment, if it has one. */
export function FailedMessageRow({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { callPhone } = usePhoneLinks();
  const sheet = useDisclosure();
  const typeName = t(`messages.types.${message.type}`);

  return (
    <>
      <ListRow
        isLeadingOptional
        icon="message-circle"
        tone="blue"
        title={t(
          message.type === 'reminder' ? 'messages.reminderFailed' : 'messages.messageFailed',
        )}
        subtitle={`${message.clientName} · ${formatInstant(message.appointmentStartsAt ?? message.createdAt)}`}
        action={
          <Button
            isSmall
            variant="tinted"
            label={t('messages.call')}
            accessibilityLabel={t('messages.callClient', { name: message.clientName })}
            onPress={() => callPhone(message.phone)}
          />
        }
        onPress={sheet.open}
      />
      <Sheet isOpen={sheet.isOpen} title={typeName} onClose={sheet.close}>
        <MessageDetails message={message} onClose={sheet.close} />
      </Sheet>
    </>
  );
}
