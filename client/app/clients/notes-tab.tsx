import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListSkeleton, QueryView } from '@/components';
import { LoadMoreButton } from '@/components/load-more-button';
import { useDisclosure, useToday } from '@/hooks';

import { useListHistoryPagesInfiniteQuery, useListNotePagesInfiniteQuery } from './client-file-api';
import { NoteCard } from './note-card';
import { NoteSheet } from './note-sheet';

function useTodayAppointmentId(clientId: string): string | undefined {
  const today = useToday();
  return useListHistoryPagesInfiniteQuery(clientId)
    .currentData?.pages[0].entries.map((entry) => entry.appointment)
    .find(({ date, status }) => date === today && status !== 'cancelled')?.id;
}

export function NotesTab({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const noteSheet = useDisclosure();
  const query = useListNotePagesInfiniteQuery(clientId);
  const appointmentId = useTodayAppointmentId(clientId);
  const notes = query.currentData?.pages.flatMap((page) => page.notes) ?? [];
  const addAction = {
    label: t('clients.notes.add'),
    requiresConnection: true,
    onPress: noteSheet.open,
  };

  return (
    <>
      <QueryView query={query} isCompact skeleton={<ListSkeleton rowCount={3} />}>
        {() =>
          notes.length === 0 ? (
            <EmptyState
              isCompact
              icon="edit-3"
              title={t('clients.notes.empty')}
              message={t('clients.notes.emptyHint')}
              action={addAction}
            />
          ) : (
            <>
              <Button {...addAction} variant="tinted" icon="plus" isSmall />
              {notes.map((note) => (
                <NoteCard key={note.id} clientId={clientId} note={note} />
              ))}
              <LoadMoreButton query={query} />
            </>
          )
        }
      </QueryView>
      {noteSheet.isOpen && (
        <NoteSheet
          clientId={clientId}
          appointmentId={appointmentId}
          previousBody={notes[0]?.body}
          onClose={noteSheet.close}
        />
      )}
    </>
  );
}
