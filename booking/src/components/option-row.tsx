import type { ComponentProps, ReactElement } from 'react';

import styles from './option-row.module.css';

/** A visible native radio button or checkbox beside its label. */
export function OptionRow({ children, ...props }: ComponentProps<'input'>): ReactElement {
  return (
    <label className={styles.row}>
      <input {...props} />
      <span>{children}</span>
    </label>
  );
}
