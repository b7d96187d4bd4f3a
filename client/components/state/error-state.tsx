import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/services/api/api-error';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying, isCompact }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), isLoading: isRetrying, onPress: onRetry };
  const sharedProps = { isCompact, action };

  if (isApiError(error, 'offline')) {
    return (
      <EmptyState
        {...sharedProps}
        icon="wifi-off"
        tone="warning"
        title={t('common.errors.offline')}
        message={t('common.errors.offlineHint')}
      />
    );
  }
  return (
    <EmptyState
      {...sharedProps}
      icon="alert-circle"
      tone="danger"
      title={t('common.errors.loadFailed')}
      message={isApiError(error) ? error.message : t('common.errors.unexpected')}
    />
  );
}
