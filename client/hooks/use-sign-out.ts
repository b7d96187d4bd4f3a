import { useSignOutMutation } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-slice';

/** Returns a function that revokes the session and clears it here, even if the request fails. */
export function useSignOut(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const [revokeSession] = useSignOutMutation();

  return async () => {
    await revokeSession();
    dispatch(endSession());
  };
}
