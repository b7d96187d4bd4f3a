import { createContext } from 'react';

import type { PublicProfile } from '@/api/generated/schema';

import { useRequiredContext } from './use-required-context';

export const ProfileContext = createContext<PublicProfile | null>(null);

/** Returns the business that the page belongs to. */
export function useProfile(): PublicProfile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
