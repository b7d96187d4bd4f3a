import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@kavua/common/join-details';
import { Avatar, Card, Column, IconButton, Row, Text } from '@/components';
import { useDisclosure, useFormatters, useHasPermission, useMembership, useStaff } from '@/hooks';
import type { TreatmentNote } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { NoteSheet } from './note-sheet';
import { useDeleteNote } from './use-delete-note';

export function NoteCard({ clientId, note }: { clientId: string; note: TreatmentNote }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const author = useStaff().staffById.get(note.authorStaffId);
  const isAuthor = useMembership().staffId === note.authorStaffId;
  const canDeleteAny = useHasPermission('clients.delete');
  const noteSheet = useDisclosure();
  const deleteNote = useDeleteNote();
  const { appointment } = note;
  const details = [formatRelativeDate(note.date)];
  if (appointment) {
    const dateSuffix =
      appointment.date === note.date ? '' : `, ${formatDate(appointment.date, 'monthDay')}`;
    details.push(appointment.serviceNames.join(' + ') + dateSuffix);
  }
  const action = isAuthor
    ? ({ icon: 'edit-2', label: t('clients.notes.edit'), onPress: noteSheet.open } as const)
    : ({
        icon: 'trash-2',
        label: t('clients.notes.delete'),
        onPress: () => deleteNote(note.id),
      } as const);

  return (
    <Card style={styles.card}>
      <Row gap={10} style={styles.header}>
        <Avatar name={note.authorName} tone={author?.color} size={32} />
        <Column isFlexible gap={0}>
          <Text preset="label">{note.authorName}</Text>
          <Text preset="caption">{joinDetails(...details)}</Text>
        </Column>
        {(isAuthor || canDeleteAny) && <IconButton {...action} isPlain requiresConnection />}
      </Row>
      <Text selectable>{note.body}</Text>
      {noteSheet.isOpen && <NoteSheet clientId={clientId} note={note} onClose={noteSheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingTop: 10 },
  header: { minHeight: 44, marginEnd: -10 },
});
