import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import { PageFooter } from './page-footer';
import styles from './page.module.css';
import { TopBar } from './top-bar';

export interface PageProps {
  header?: ReactNode;
  /** A second column, shown on wide screens only. */
  aside?: ReactNode;
  /** Pinned to the bottom of a phone; below `aside`, or else the content, on a wide screen. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ header = <TopBar />, aside, actions, children }: PageProps): ReactElement {
  return (
    <div className={clsx(styles.page, aside && styles.wide)}>
      {header}
      <main className={styles.main}>
        <div className={styles.content}>{children}</div>
        <div className={styles.side}>
          {aside && <div className={styles.aside}>{aside}</div>}
          {actions && <div className={styles.actions}>{actions}</div>}
        </div>
        <div className={styles.footer}>
          <PageFooter />
        </div>
      </main>
    </div>
  );
}

interface ActionRowProps {
  title?: string;
  subtitle: string;
  children: ReactNode;
}

/** A button beside a two-line summary, which stands in for the page's `aside` on a phone. */
export function ActionRow({ title, subtitle, children }: ActionRowProps): ReactElement {
  return (
    <div className={styles.actionRow}>
      <div className={styles.summary} role="status">
        {title && <strong>{title}</strong>}
        <span className={title ? 'caption' : 'secondary'}>{subtitle}</span>
      </div>
      {children}
    </div>
  );
}
