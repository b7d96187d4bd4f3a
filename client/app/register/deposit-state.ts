import type { DepositStatus } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

/** A deposit's status, with `requested` told apart by the client's claim and the hold. */
export type DepositState = DepositStatus | 'claim' | 'lapsed' | 'lapsed_claim';

export const depositTones: Record<DepositState, ToneName> = {
  none: 'neutral',
  requested: 'warning',
  claim: 'warning',
  lapsed: 'neutral',
  lapsed_claim: 'danger',
  paid: 'success',
  refund_due: 'rose',
  refunded: 'neutral',
  forfeited: 'neutral',
};

export function getDepositState(
  status: DepositStatus,
  { isClaimed, isHeld }: { isClaimed?: boolean; isHeld: boolean },
): DepositState {
  if (status !== 'requested') return status;
  if (isHeld) return isClaimed ? 'claim' : 'requested';
  return isClaimed ? 'lapsed_claim' : 'lapsed';
}
