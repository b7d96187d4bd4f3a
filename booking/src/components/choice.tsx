import clsx from 'clsx';
import type { ComponentProps, ReactElement } from 'react';

import styles from './choice.module.css';

/** A native radio button or checkbox that `className` draws, through `:has(:checked)`. */
export function Choice({ className, children, ...props }: ComponentProps<'input'>): ReactElement {
  return (
    <label className={clsx(styles.choice, className)}>
      <input type="radio" className="overlay-input" {...props} />
      {children}
    </label>
  );
}

export function Chip(props: ComponentProps<'input'>): ReactElement {
  return <Choice className={styles.chip} {...props} />;
}
