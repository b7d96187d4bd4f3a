import { createContext, use } from 'react';

import type { PublicProfile } from '@/api/generated/schema';

import { useRequiredContext } from './use-required-context';

export const ProfileContext = createContext<PublicProfile | null>(null);

/** Returns the business that the page belongs to. */
export function useProfile(): PublicProfile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

/** Returns null on a page that has no business: one that is loading, unknown or expired. */
export function useOptionalProfile(): PublicProfile | null {
  return use(ProfileContext);
}
