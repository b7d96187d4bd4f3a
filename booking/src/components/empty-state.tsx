import type { ReactElement, ReactNode } from 'react';
import { AlertTriangle, RefreshCw, WifiOff, type Icon } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/api-error';
import { useAction } from '@/hooks/use-action';
import type { PageTone } from '@/theme/tones';

import { Button } from './button';
import styles from './empty-state.module.css';
import { IconCircle } from './icon-circle';

interface EmptyStateProps {
  icon: Icon;
  tone?: PageTone;
  /** A heading element, of the level that fits the page. */
  heading: ReactNode;
  message?: ReactNode;
  children?: ReactNode;
}

/** A centered icon, heading and sentence, above the actions in `children`. */
export function EmptyState({
  icon,
  tone = 'neutral',
  heading,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <div className={styles.state}>
      <IconCircle icon={icon} tone={tone} isLarge />
      <div className={styles.text}>
        {heading}
        {message && <p className="secondary">{message}</p>}
      </div>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}

export interface LoadErrorProps {
  error: ApiError;
  onRetry: () => unknown;
}

export function LoadError({
  error,
  onRetry,
  headingTag: Heading = 'h2',
}: LoadErrorProps & { headingTag?: 'h1' | 'h2' }): ReactElement {
  const { t } = useTranslation();
  const retry = useAction(async () => onRetry());
  return (
    <div role="alert">
      <EmptyState
        icon={error.code === 'offline' ? WifiOff : AlertTriangle}
        tone="warning"
        heading={<Heading>{t('common.loadFailed')}</Heading>}
        message={error.message}
      >
        <Button icon={RefreshCw} isPending={retry.isPending} onClick={() => retry.run()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    </div>
  );
}
