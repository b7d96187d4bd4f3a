import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { useSubmit } from '@/hooks';
import { useAppDispatch } from '@/store/hooks';

import { recoverPhoto } from './photo-capture';

export function PhotoRecovery(): ReactNode {
  const dispatch = useAppDispatch();
  const { submit } = useSubmit(() => dispatch(recoverPhoto()));
  const startRecovery = useEffectEvent(submit);

  useEffect(() => void startRecovery(), []);

  return null;
}
