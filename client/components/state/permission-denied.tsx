import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/hooks/use-device';

import { EmptyState, type EmptyStateProps } from './empty-state';

/** Explains in `message` why a device permission is needed, and links to the system settings. */
export function PermissionDenied(props: Omit<EmptyStateProps, 'action' | 'tone'>): ReactNode {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <EmptyState
      {...props}
      tone="warning"
      action={{ label: t('common.openSettings'), onPress: system.openSettings }}
    />
  );
}
