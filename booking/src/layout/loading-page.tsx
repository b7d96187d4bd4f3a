import type { ReactElement } from 'react';

import { Skeleton } from '@/components/skeleton';

import { Page } from './page';

export function LoadingPage(): ReactElement {
  return (
    <Page>
      <Skeleton />
    </Page>
  );
}
