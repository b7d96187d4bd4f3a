import { useIsOffline } from '@/hooks/use-is-offline';

export interface AvailabilityProps {
  isDisabled?: boolean;
  /** Disables the button while offline. Set it on every button that writes. */
  requiresConnection?: boolean;
}

export function useIsUnavailable({
  isDisabled = false,
  requiresConnection = false,
}: AvailabilityProps): boolean {
  const isOffline = useIsOffline();
  return isDisabled || (requiresConnection && isOffline);
}
