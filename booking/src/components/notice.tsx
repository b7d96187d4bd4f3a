import type { ReactElement, ReactNode } from 'react';
import { AlertCircle, type Icon } from 'react-feather';

import type { ApiError } from '@/api/api-error';
import type { PageTone } from '@/theme/tones';

import styles from './notice.module.css';

interface NoticeProps {
  tone: PageTone;
  icon?: Icon;
  role?: 'alert' | 'status' | 'timer';
  children: ReactNode;
}

export function Notice({
  tone,
  icon: NoticeIcon = AlertCircle,
  role,
  children,
}: NoticeProps): ReactElement {
  return (
    <div className={styles.notice} data-tone={tone} role={role}>
      <NoticeIcon size={18} aria-hidden />
      <p>{children}</p>
    </div>
  );
}

/** Shows the most specific message of `error`, or nothing without one. */
export function ErrorNotice({ error }: { error?: ApiError }): ReactNode {
  if (!error) return null;
  return (
    <Notice tone="danger" role="alert">
      {Object.values(error.fields)[0] ?? error.message}
    </Notice>
  );
}
