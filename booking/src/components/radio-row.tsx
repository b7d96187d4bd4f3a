import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';

import styles from './radio-row.module.css';

interface RadioRowProps {
  label: string;
  children: ReactNode;
}

/** A radio group in one row, which scrolls from edge to edge of a phone and wraps on a wider screen. */
export function RadioRow({ label, children }: RadioRowProps): ReactElement {
  const rowRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    // Centers the checked option. `scrollIntoView` would also scroll the page.
    const row = rowRef.current;
    const checkedInput = row?.querySelector(':checked');
    if (row && checkedInput) row.scrollBy(getCenterX(checkedInput) - getCenterX(row), 0);
  }, []);

  return (
    <div ref={rowRef} className={styles.row} role="radiogroup" aria-label={label}>
      {children}
    </div>
  );
}

function getCenterX(element: Element): number {
  const { x, width } = element.getBoundingClientRect();
  return x + width / 2;
}
