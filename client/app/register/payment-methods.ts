import type { IconName } from '@/components';
import type { PaymentMethod } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

/** The methods that staff choose from. The server decides on deposit credit. */
export const selectableMethods = ['cash', 'bit', 'paybox', 'transfer', 'card_terminal'] as const;

export const methodIcons: Record<PaymentMethod, { icon: IconName; tone: ToneName }> = {
  cash: { icon: 'inbox', tone: 'success' },
  bit: { icon: 'smartphone', tone: 'blue' },
  paybox: { icon: 'box', tone: 'violet' },
  transfer: { icon: 'repeat', tone: 'teal' },
  card_terminal: { icon: 'credit-card', tone: 'orange' },
  deposit_credit: { icon: 'shield', tone: 'success' },
};
