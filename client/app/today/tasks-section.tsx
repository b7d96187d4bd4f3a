import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailedMessageRow } from '@/app/messages/failed-message-row';
import { DepositTaskRow } from '@/app/register/deposit-task-row';
import { Button, ListCard, SectionHeader } from '@/components';
import { useHasPermission } from '@/hooks';
import {
  useListDepositTasksQuery,
  useListMessagesQuery,
  useListSkippedOccurrencesQuery,
  type Appointment,
} from '@/services/api/generated/api';

import { SectionError } from './section-error';
import { HealthAlertRow, MissingFormRow, SkippedOccurrenceRow } from './task-rows';

// Per kind, so that many tasks of one kind cannot hide another.
const collapsedRowCount = 2;

/** "Needs you": what waits for the user, as far as their role can act on it. */
export function TasksSection({
  healthAppointments,
}: {
  healthAppointments: Appointment[];
}): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const depositsQuery = useListDepositTasksQuery(undefined, {
    skip: !useHasPermission('register'),
  });
  const messagesQuery = useListMessagesQuery(
    { status: 'failed' },
    { skip: !useHasPermission('calendar.all') },
  );
  const skipsQuery = useListSkippedOccurrencesQuery();

  const alertRows = healthAppointments
    .filter((appointment) => appointment.hasHealthAlert)
    .map((appointment) => <HealthAlertRow key={appointment.id} appointment={appointment} />);
  const collapsibleGroups = [
    depositsQuery.currentData?.map((task) => (
      <DepositTaskRow key={task.appointmentId} task={task} />
    )),
    healthAppointments
      .filter((appointment) => appointment.isFormMissing)
      .map((appointment) => <MissingFormRow key={appointment.id} appointment={appointment} />),
    messagesQuery.currentData?.messages.map((message) => (
      <FailedMessageRow key={message.id} message={message} />
    )),
    skipsQuery.currentData?.map((occurrence) => (
      <SkippedOccurrenceRow key={occurrence.id} occurrence={occurrence} />
    )),
  ].map((rows) => rows ?? []);
  const visibleGroups = collapsibleGroups.map((rows) =>
    isExpanded ? rows : rows.slice(0, collapsedRowCount),
  );
  const collapsibleCount = collapsibleGroups.flat().length;
  const hiddenCount = collapsibleCount - visibleGroups.flat().length;

  return (
    <>
      {alertRows.length + collapsibleCount > 0 && (
        <>
          <SectionHeader isLarge title={t('today.tasks.title')} />
          <ListCard>
            {alertRows}
            {visibleGroups}
            {hiddenCount > 0 && (
              <Button
                isSmall
                variant="link"
                label={t('today.tasks.showHidden', { hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </ListCard>
        </>
      )}
      <SectionError
        message={t('today.tasks.loadFailed')}
        queries={[depositsQuery, messagesQuery, skipsQuery]}
      />
    </>
  );
}
