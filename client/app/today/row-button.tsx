import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/button';

/** A row's action. `clientName` tells screen readers which row it belongs to. */
export function RowButton({
  clientName,
  ...props
}: ButtonProps & { clientName: string }): ReactNode {
  return (
    <Button
      isSmall
      requiresConnection
      variant="tinted"
      accessibilityLabel={`${props.label}: ${clientName}`}
      {...props}
    />
  );
}
