import { useSession } from '@/hooks';

/** Returns the email or E.164 phone that the user signs in with. */
export function useUserAddress(): string {
  const { user } = useSession();
  return user.email ?? user.phone ?? '';
}
