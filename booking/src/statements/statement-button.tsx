import { lazy, Suspense, useState, type ReactElement } from 'react';

import type { Statement } from './statement-dialog';

const StatementDialog = lazy(() => import('./statement-dialog'));

interface StatementButtonProps {
  statement: Statement;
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
