import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';

import { Button, type ButtonProps } from './button';

/** A button that sends a change to the server, and so is disabled while offline. */
export function WriteButton({ disabled, ...props }: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return <Button disabled={disabled || !isOnline} {...props} />;
}
