import type { IconName } from '@/components';
import type { Permission } from '@/services/api/generated/api';

/** `textKey` exists because i18next reads a dot in a key as nesting. */
export const permissionItems = [
  { permission: 'calendar.all', textKey: 'calendar', icon: 'calendar' },
  { permission: 'register', textKey: 'register', icon: 'credit-card' },
  { permission: 'reports', textKey: 'reports', icon: 'bar-chart-2' },
  { permission: 'clients.delete', textKey: 'deleteClients', icon: 'user-x' },
  { permission: 'settings', textKey: 'settings', icon: 'settings' },
] as const satisfies readonly { permission: Permission; textKey: string; icon: IconName }[];
