import { formatPhone } from '@kavua/common/format-contact';
import { useSession } from '@/hooks';

/** Returns the email or the formatted phone that the user signs in with. The server accepts both. */
export function useUserAddress(): string {
  const { user } = useSession();
  return user.email ?? formatPhone(user.phone ?? '');
}
