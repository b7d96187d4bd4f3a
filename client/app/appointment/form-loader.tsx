import type { ReactNode } from 'react';

import { ListSkeleton, QueryView, Screen, type QueryState } from '@/components';

const skeleton = <ListSkeleton rowCount={2} />;

/** The form's header above `children`, by default a skeleton. */
export function FormFrame({
  title,
  children = skeleton,
}: {
  title: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Screen header="close" title={title}>
      {children}
    </Screen>
  );
}

interface FormLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the form's frame with a skeleton or an error until `query` has data. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  if (query.currentData !== undefined) return children(query.currentData);
  return (
    <FormFrame title={title}>
      <QueryView query={query} skeleton={skeleton}>
        {children}
      </QueryView>
    </FormFrame>
  );
}
