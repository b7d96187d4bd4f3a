import { useRef, useState } from 'react';

import { ApiError, createClientError } from '@/api/api-error';

export interface Action<Args extends unknown[] = []> {
  /** Does nothing while an earlier call is pending. */
  run: (...args: Args) => Promise<void>;
  isPending: boolean;
  error?: ApiError;
  clearError: () => void;
}

/** Tracks a write that the user starts. `onError` can reload data that proved to be stale. */
export function useAction<Args extends unknown[]>(
  performAction: (...args: Args) => Promise<unknown>,
  onError?: () => unknown,
): Action<Args> {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ApiError>();

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await performAction(...args);
    } catch (cause) {
      if (!(cause instanceof ApiError)) reportError(cause);
      setError(cause instanceof ApiError ? cause : createClientError('unexpected'));
      onError?.();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error, clearError: () => setError(undefined) };
}
