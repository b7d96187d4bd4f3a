import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListRow, Row } from '@/components';
import { useFormatters, useOpenRoute, useSubmit } from '@/hooks';
import { useSendRebookingLinkMutation, type DueClient } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { RowButton } from './row-button';

export function DueClientRow({ client }: { client: DueClient }): ReactNode {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { formatDate } = useFormatters();
  const [sendLink] = useSendRebookingLinkMutation();
  const { clientId, clientName, lastVisitDate, usualIntervalDays, linkStatus } = client;
  const { submit, isSubmitting } = useSubmit(() => sendLink({ id: clientId }).unwrap(), {
    successMessage: t('today.due.linkSentTo', { name: clientName }),
  });

  const intervalWeeks = Math.max(1, Math.round(usualIntervalDays / 7));
  const subtitleLines = [
    t('today.due.lastVisit', { date: formatDate(lastVisitDate, 'monthDay') }),
    linkStatus === 'sent'
      ? t('today.due.linkSent')
      : t('today.due.usualInterval', { count: intervalWeeks }),
  ];

  return (
    <ListRow
      isLeadingOptional
      leading={<Avatar name={clientName} />}
      title={clientName}
      subtitle={subtitleLines.join('\n')}
      onPress={() => openRoute('ClientFile', { clientId })}
      action={
        <Row gap={spacing.tiny}>
          {linkStatus === 'unsent' && (
            <IconButton
              requiresConnection
              icon="send"
              label={t('today.due.sendLink', { name: clientName })}
              isDisabled={isSubmitting}
              onPress={submit}
            />
          )}
          <RowButton
            label={t('today.book')}
            clientName={clientName}
            onPress={() => openRoute('NewAppointment', { clientId })}
          />
        </Row>
      }
    />
  );
}
