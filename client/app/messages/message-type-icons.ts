import type { IconName } from '@/components';
import type { MessageType } from '@/services/api/generated/api';
import type { ToneName } from '@/theme';

export const messageTypeIcons: Record<MessageType, { icon: IconName; tone: ToneName }> = {
  confirmation: { icon: 'calendar', tone: 'success' },
  reminder: { icon: 'bell', tone: 'blue' },
  moved: { icon: 'repeat', tone: 'violet' },
  cancelled: { icon: 'x', tone: 'neutral' },
  waitlist_offer: { icon: 'zap', tone: 'warning' },
  deposit_request: { icon: 'clock', tone: 'warning' },
  form_request: { icon: 'edit-3', tone: 'violet' },
  receipt: { icon: 'file-text', tone: 'teal' },
  birthday: { icon: 'gift', tone: 'rose' },
  rebooking: { icon: 'heart', tone: 'rose' },
  invitation: { icon: 'user-plus', tone: 'neutral' },
  otp: { icon: 'key', tone: 'neutral' },
};
