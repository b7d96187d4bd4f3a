import { useState, type Dispatch, type SetStateAction } from 'react';

import type { Signature, SignatureStroke } from '@/services/api/generated/api';

export interface SignatureInput {
  strokes: SignatureStroke[];
  setStrokes: Dispatch<SetStateAction<SignatureStroke[]>>;
  /** Null while the client signs by drawing. */
  typedName: string | null;
  setTypedName: (typedName: string | null) => void;
  /** Undefined until there is a line or a name. */
  signature: Signature | undefined;
}

function toSignature(strokes: SignatureStroke[], typedName: string | null): Signature | undefined {
  if (typedName !== null) return typedName.trim() ? { typedName } : undefined;
  return strokes.some((stroke) => stroke.length > 1) ? { strokes } : undefined;
}

export function useSignature(): SignatureInput {
  const [strokes, setStrokes] = useState<SignatureStroke[]>([]);
  const [typedName, setTypedName] = useState<string | null>(null);
  return {
    strokes,
    setStrokes,
    typedName,
    setTypedName,
    signature: toSignature(strokes, typedName),
  };
}
