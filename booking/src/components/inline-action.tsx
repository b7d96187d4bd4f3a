import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './button';
import styles from './inline-action.module.css';

/** A short question followed by the text button that answers it. */
export function InlineAction({ prompt, ...props }: ButtonProps & { prompt: string }): ReactElement {
  return (
    <p className={styles.row}>
      <span className="secondary">{prompt}</span>
      <Button variant="text" {...props} />
    </p>
  );
}
