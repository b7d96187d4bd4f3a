import { selectIsOffline } from '@/store/connectivity-slice';
import { useAppSelector } from '@/store/hooks';

/** Reports whether the device has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
