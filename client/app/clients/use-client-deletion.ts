import { useTranslation } from 'react-i18next';

import { useConfirm, useSubmit } from '@/hooks';
import {
  useDeleteClientMutation,
  usePurgeClientMutation,
  type Client,
} from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';

import { discardClientPhotos } from '../photos/photo-queue';

/** Returns a function that asks for confirmation, then soft-deletes a client or erases their data. */
export function useClientDeletion(
  kind: 'delete' | 'purge',
  onDeleted?: () => void,
): (client: Client, upcomingCount?: number) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [deleteClient] = useDeleteClientMutation();
  const [purgeClient] = usePurgeClientMutation();

  const { submit } = useSubmit(
    async (id: string) => {
      if (kind === 'delete') return deleteClient({ id }).unwrap();
      await purgeClient({ id }).unwrap();
      await dispatch(discardClientPhotos(id));
    },
    { successMessage: t(`clients.${kind}.done`), onSuccess: onDeleted },
  );

  return async ({ id, name }, upcomingCount = 0) => {
    const consequences: string[] = [t(`clients.${kind}.message`)];
    if (upcomingCount > 0)
      consequences.push(t('clients.delete.upcoming', { count: upcomingCount }));
    const isConfirmed = await confirm({
      title: t(`clients.${kind}.title`, { name }),
      message: consequences.join(' '),
      confirmLabel: t(`clients.${kind}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await submit(id);
  };
}
