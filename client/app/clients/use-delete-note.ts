import { useTranslation } from 'react-i18next';

import { useConfirm, useSubmit } from '@/hooks';
import { useDeleteTreatmentNoteMutation } from '@/services/api/generated/api';

/** Returns a function that asks for confirmation and deletes a note. */
export function useDeleteNote(): (noteId: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [deleteNote] = useDeleteTreatmentNoteMutation();
  const { submit } = useSubmit((id: string) => deleteNote({ id }).unwrap(), {
    successMessage: t('clients.notes.deleted'),
  });

  return async (noteId) => {
    const isConfirmed = await confirm({
      title: t('clients.notes.deleteTitle'),
      message: t('clients.notes.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await submit(noteId);
  };
}
