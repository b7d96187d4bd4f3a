import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '@/components';
import { useAppNavigation, useDisclosure, useIsOffline } from '@/hooks';
import { useListTreatmentNotesQuery } from '@/services/api/generated/api';

import { NoteSheet } from './note-sheet';

const maxPreviewLength = 160;

interface LatestNoteRowProps {
  clientId: string;
  appointmentId: string;
}

function truncateBody(body: string): string {
  const characters = [...body];
  return characters.length > maxPreviewLength
    ? `${characters.slice(0, maxPreviewLength).join('')}…`
    : body;
}

/** Shows the client's latest treatment note, and adds one for this appointment. */
export function LatestNoteRow({ clientId, appointmentId }: LatestNoteRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const noteSheet = useDisclosure();
  const latestNote = useListTreatmentNotesQuery({ id: clientId, limit: 1 }).currentData?.notes[0];

  return (
    <>
      {latestNote ? (
        <ListRow
          icon="edit-3"
          title={t('clients.notes.latest')}
          subtitle={truncateBody(latestNote.body)}
          onPress={() => navigation.navigate('ClientFile', { clientId, tab: 'notes' })}
          action={
            <IconButton
              isPlain
              icon="plus"
              label={t('clients.notes.add')}
              requiresConnection
              onPress={noteSheet.open}
            />
          }
        />
      ) : (
        <ListRow
          icon="edit-3"
          title={t('clients.notes.add')}
          subtitle={t('clients.notes.staffOnly')}
          isDisabled={isOffline}
          onPress={noteSheet.open}
        />
      )}
      {noteSheet.isOpen && (
        <NoteSheet
          clientId={clientId}
          appointmentId={appointmentId}
          previousBody={latestNote?.body}
          onClose={noteSheet.close}
        />
      )}
    </>
  );
}
