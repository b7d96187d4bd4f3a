import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '@/components';
import { useGuardedClose, useIdempotencyKey, useSubmit, useToast, useZodForm } from '@/hooks';
import {
  useCreateTreatmentNoteMutation,
  useUpdateTreatmentNoteMutation,
  type TreatmentNote,
  type TreatmentNoteInput,
} from '@/services/api/generated/api';

import { useDeleteNote } from './use-delete-note';

const noteSchema = z.object({ body: z.string().trim().min(1).max(4000) });

interface NoteSheetProps {
  clientId: string;
  /** The appointment that a new note belongs to. */
  appointmentId?: string;
  /** The note to edit. Without one the sheet adds a note. */
  note?: TreatmentNote;
  /** Offered as the start of a new note, since a regular's formula seldom changes. */
  previousBody?: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function NoteSheet({
  clientId,
  appointmentId,
  note,
  previousBody,
  onClose,
}: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(noteSchema, { body: note?.body ?? '' });
  const { isDirty } = form.formState;
  const closeSheet = useGuardedClose(isDirty, onClose);
  const { showError } = useToast();
  const { idempotencyKey, renewIdempotencyKey } = useIdempotencyKey();
  const [createNote] = useCreateTreatmentNoteMutation();
  const [updateNote] = useUpdateTreatmentNoteMutation();
  const deleteNote = useDeleteNote(onClose);

  function saveNote(input: TreatmentNoteInput): Promise<TreatmentNote> {
    if (note) return updateNote({ id: note.id, treatmentNoteInput: input }).unwrap();
    return createNote({
      id: clientId,
      'Idempotency-Key': idempotencyKey,
      newTreatmentNoteInput: { ...input, appointmentId },
    }).unwrap();
  }

  const { submit, isSubmitting } = useSubmit(saveNote, {
    form,
    successMessage: t('clients.notes.saved'),
    onSuccess: onClose,
    // The note was edited after an attempt whose response was lost.
    onError: ({ code }) => {
      if (code !== 'idempotency_key_reused') return false;
      renewIdempotencyKey();
      showError(t('clients.notes.savedEarlier'));
      return true;
    },
  });
  const saveButton = (
    <Button
      label={t('clients.notes.save')}
      requiresConnection
      isLoading={isSubmitting}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Sheet
      isOpen
      title={t(note ? 'clients.notes.edit' : 'clients.notes.new')}
      footer={saveButton}
      onClose={closeSheet}
    >
      <FormTextField
        control={form.control}
        name="body"
        label={t('clients.notes.label')}
        placeholder={t('clients.notes.placeholder')}
        hint={t('clients.notes.staffOnly')}
        isLabelHidden
        multiline
      />
      {previousBody !== undefined && !note && !isDirty && (
        <Button
          variant="tinted"
          icon="copy"
          isSmall
          label={t('clients.notes.copyPrevious')}
          onPress={() => form.setValue('body', previousBody, { shouldDirty: true })}
        />
      )}
      {note && (
        <Button
          variant="dangerLink"
          isSmall
          requiresConnection
          label={t('clients.notes.delete')}
          onPress={() => deleteNote(note.id)}
        />
      )}
    </Sheet>
  );
}
