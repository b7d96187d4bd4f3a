import { useState } from 'react';

import { useDevice } from './use-device';

interface IdempotencyKey {
  idempotencyKey: string;
  /** Call it after a success if the form stays mounted for another submission. */
  renewIdempotencyKey: () => void;
}

/** Returns one `Idempotency-Key` per form, so that a retry cannot repeat the write. */
export function useIdempotencyKey(): IdempotencyKey {
  const { createUuid } = useDevice();
  const [idempotencyKey, setIdempotencyKey] = useState(createUuid);
  return { idempotencyKey, renewIdempotencyKey: () => setIdempotencyKey(createUuid()) };
}
