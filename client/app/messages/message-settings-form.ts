import type { MessageSettings } from '@/services/api/generated/api';

const suggestedQuietHours = { startMinute: 21 * 60, endMinute: 8 * 60 };

/** The form keeps its quiet hours while they are switched off. */
export type MessageSettingsValues = Required<MessageSettings> & { hasQuietHours: boolean };

export function toFormValues({ quietHours, ...settings }: MessageSettings): MessageSettingsValues {
  return {
    ...settings,
    hasQuietHours: Boolean(quietHours),
    quietHours: quietHours ?? suggestedQuietHours,
  };
}

export function toMessageSettings({
  hasQuietHours,
  quietHours,
  ...settings
}: MessageSettingsValues): MessageSettings {
  return hasQuietHours ? { ...settings, quietHours } : settings;
}
