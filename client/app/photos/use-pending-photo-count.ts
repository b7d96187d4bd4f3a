import { useSession } from '@/hooks';
import { useAppSelector } from '@/store/hooks';

/** Counts the user's photos that have not reached the server, in all their businesses. */
export function usePendingPhotoCount(): number {
  const { user } = useSession();
  return useAppSelector(
    (state) => state.photoQueue.photos.filter(({ userId }) => userId === user.id).length,
  );
}
