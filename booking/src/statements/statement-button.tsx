import { lazy, Suspense, useState, type ReactElement } from 'react';

import { createClientError } from '@/api/api-error';
import { ErrorNotice } from '@/components/notice';
import { usePrefetch } from '@/hooks/use-prefetch';

import type * as statementDialog from './statement-dialog';

const loadDialog = (): Promise<typeof statementDialog> => import('./statement-dialog');
const StatementDialog = lazy<typeof statementDialog.default>(() =>
  loadDialog().catch(() => ({ default: DownloadError })),
);

/** Replaces a dialog whose chunk failed to download, so that the page around it stays. */
function DownloadError(): ReactElement {
  return <ErrorNotice error={createClientError('offline')} />;
}

interface StatementButtonProps {
  statement: statementDialog.Statement;
  className?: string;
  children: string;
}

/** Opens a statement over the page, so that reading it never interrupts a form. */
export function StatementButton({
  statement,
  className,
  children,
}: StatementButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  usePrefetch(loadDialog);
  return (
    <>
      <button
        type="button"
        className={className}
        aria-haspopup="dialog"
        onClick={() => setIsOpen(true)}
      >
        {children}
      </button>
      {isOpen && (
        <Suspense>
          <StatementDialog statement={statement} onClose={() => setIsOpen(false)} />
        </Suspense>
      )}
    </>
  );
}
