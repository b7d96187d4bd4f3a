import type { ReactNode } from 'react';

import { QueryView, Screen, type QueryState } from '@/components';

interface QueryScreenProps<Data> {
  title?: string;
  query: QueryState<Data>;
  /** Returns the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Shows a skeleton or an error under a header until the data that a form starts from has loaded. */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <Screen title={title} isCard>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
