import { discardPhoto } from '@/app/photos/photo-queue';
import { useSession } from '@/hooks';
import { useDeleteAccountMutation, type AccountDeletionInput } from '@/services/api/generated/api';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { endSession } from '@/store/session-slice';

/**
 * Returns a function that deletes the account, then its session and the pending photos of all its
 * businesses on this device.
 */
export function useDeleteAccount(): (input: AccountDeletionInput) => Promise<void> {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const pendingPhotos = useAppSelector((state) => state.photoQueue.photos);
  const [deleteAccount] = useDeleteAccountMutation();

  return async (accountDeletionInput) => {
    await deleteAccount({ accountDeletionInput }).unwrap();
    dispatch(endSession());
    const ownPhotos = pendingPhotos.filter(({ userId }) => userId === user.id);
    await Promise.all(ownPhotos.map(({ id }) => dispatch(discardPhoto(id))));
  };
}
