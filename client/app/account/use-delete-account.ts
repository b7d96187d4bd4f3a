import { discardPhoto } from '@/app/photos/photo-queue';
import { usePendingPhotos } from '@/app/photos/use-pending-photos';
import { useDeleteAccountMutation, type AccountDeletionInput } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-slice';

/** Returns a function that deletes the account, then its session and pending photos on this device. */
export function useDeleteAccount(): (input: AccountDeletionInput) => Promise<void> {
  const dispatch = useAppDispatch();
  const pendingPhotos = usePendingPhotos();
  const [deleteAccount] = useDeleteAccountMutation();

  return async (accountDeletionInput) => {
    await deleteAccount({ accountDeletionInput }).unwrap();
    dispatch(endSession());
    await Promise.all(pendingPhotos.map((photo) => dispatch(discardPhoto(photo.id))));
  };
}
