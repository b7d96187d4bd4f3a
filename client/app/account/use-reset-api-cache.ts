import { api } from '@/services/api/generated/api';
import { useAppDispatch } from '@/store/hooks';

/**
 * Returns the function to call once a request has moved the session to another business. Until the
 * cache is reset, the previous business's screens stay open while their writes go to the new one.
 */
export function useResetApiCache(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(api.util.resetApiState());
}
