import {
  useId,
  useLayoutEffect,
  useRef,
  type MouseEvent,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Button } from './button';
import styles from './dialog.module.css';

interface DialogProps {
  title: string;
  dismissLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal that is open while mounted: a bottom sheet on a phone, a centered card elsewhere. */
export function Dialog({ title, dismissLabel, onClose, children }: DialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  useLayoutEffect(() => {
    dialogRef.current?.showModal();
  }, []);

  function closeOnBackdropClick({ target, currentTarget }: MouseEvent<HTMLDialogElement>): void {
    // The children cover the dialog, so only a click on its backdrop has it as the target.
    if (target === currentTarget) currentTarget.close();
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onClick={closeOnBackdropClick}
      onClose={onClose}
    >
      <div className={styles.body}>
        {/* The first focusable element gets the focus, and must not be a destructive button. */}
        <h2 id={titleId} tabIndex={-1}>
          {title}
        </h2>
        {children}
      </div>
      <div className={styles.footer}>
        <Button variant="secondary" onClick={() => dialogRef.current?.close()}>
          {dismissLabel}
        </Button>
      </div>
    </dialog>
  );
}
