import type { IconName } from '@/components';
import type { ToneName } from '@/theme';

/** The articles offered before the first question and after one without an answer, by ID. */
export const suggestedTopics: Record<string, { icon: IconName; tone: ToneName }> = {
  bookAppointment: { icon: 'calendar', tone: 'success' },
  shareBookingLink: { icon: 'link', tone: 'violet' },
  chargeClient: { icon: 'credit-card', tone: 'teal' },
  addTimeOff: { icon: 'sun', tone: 'orange' },
  addStaff: { icon: 'users', tone: 'rose' },
  importClients: { icon: 'user-plus', tone: 'blue' },
};

export const suggestedIds = Object.keys(suggestedTopics);
