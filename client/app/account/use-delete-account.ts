import { useDeleteAccountMutation, type AccountDeletionInput } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-slice';

/** Returns a function that deletes the user's account and then clears the session on this device. */
export function useDeleteAccount(): (input: AccountDeletionInput) => Promise<void> {
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation();

  return async (accountDeletionInput) => {
    await deleteAccount({ accountDeletionInput }).unwrap();
    dispatch(endSession());
  };
}
