import { useEffect } from 'react';

/** Downloads a lazily loaded chunk after the first paint, so that it is ready when it is needed. */
export function usePrefetch(loadChunk: () => Promise<unknown>): void {
  useEffect(() => {
    // `ErrorBoundary` reports a failed download if the chunk is ever rendered.
    loadChunk().catch(() => undefined);
  }, [loadChunk]);
}
