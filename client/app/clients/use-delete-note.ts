import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/hooks';
import { useDeleteTreatmentNoteMutation } from '@/services/api/generated/api';

/** Returns a function that asks for confirmation and deletes a note. */
export function useDeleteNote(onDeleted?: () => void): (noteId: string) => Promise<void> {
  const { t } = useTranslation();
  const [deleteNote] = useDeleteTreatmentNoteMutation();

  return useSubmit((id: string) => deleteNote({ id }).unwrap(), {
    confirmation: {
      title: t('clients.notes.deleteTitle'),
      message: t('clients.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    successMessage: t('clients.notes.deleted'),
    onSuccess: onDeleted,
  }).submit;
}
