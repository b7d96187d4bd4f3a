import type { ReactNode } from 'react';

import { useIsTablet } from '@/theme';

import { Card } from '../card';
import { Sheet } from '../sheet/sheet';
import { EmptyState, type EmptyStateProps } from '../state/empty-state';
import { Screen } from './screen';
import { SplitView } from './split-view';

interface ListDetailViewProps {
  list: ReactNode;
  /** Undefined while nothing is selected. */
  detail?: { title: string; content: ReactNode };
  /** Fills a tablet's detail pane while nothing is selected. */
  placeholder: Pick<EmptyStateProps, 'icon' | 'title'>;
  onCloseDetail: () => void;
}

/** A list whose selection opens in a pane on a tablet, and in a sheet on a phone. */
export function ListDetailView({
  list,
  detail,
  placeholder,
  onCloseDetail,
}: ListDetailViewProps): ReactNode {
  const isTablet = useIsTablet();
  const pane = (
    <Screen header={detail ? 'tab' : 'none'} title={detail?.title} hasOfflineBanner={false}>
      {detail ? (
        <Card>{detail.content}</Card>
      ) : (
        <EmptyState isCompact tone="neutral" {...placeholder} />
      )}
    </Screen>
  );

  return (
    <>
      <SplitView list={list} detail={pane} />
      <Sheet
        isOpen={!isTablet && detail !== undefined}
        title={detail?.title}
        onClose={onCloseDetail}
      >
        {detail?.content}
      </Sheet>
    </>
  );
}
