import { useEffect, useReducer } from 'react';

import { getServerTime } from '@/api/server-clock';

/** Returns the whole seconds until `deadlineMs` on the server's clock, never less than 0. */
export function useCountdown(deadlineMs: number): number {
  const [, triggerRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(triggerRender, 1000);
    return () => clearInterval(intervalId);
  }, []);

  return Math.max(0, Math.round((deadlineMs - getServerTime()) / 1000));
}
