import type { Membership, Permission, Session } from '@/services/api/generated/api';

import { createRequiredContext } from './create-required-context';

/** The session. It is loaded before any screen after Sign in renders. */
export const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

/** Returns the user's staff member and permissions in the current business. */
export function useMembership(): Membership {
  const { membership } = useSession();
  if (!membership) throw new Error('useMembership requires a session in a business');
  return membership;
}

export function useHasPermission(permission: Permission): boolean {
  return useMembership().permissions.includes(permission);
}
