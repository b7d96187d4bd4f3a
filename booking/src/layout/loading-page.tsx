import type { ReactElement } from 'react';

import { Skeleton } from '@/components/skeleton';

import { BarePage } from './page';

export function LoadingPage(): ReactElement {
  return (
    <BarePage>
      <Skeleton />
    </BarePage>
  );
}
