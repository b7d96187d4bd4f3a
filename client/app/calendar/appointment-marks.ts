import type { TFunction } from 'i18next';

import type { IconName } from '@/components';
import type { Appointment } from '@/services/api/generated/api';

/** In order of importance: a small block shows only the first marks that apply. */
export const markIcons = {
  healthAlert: 'alert-triangle',
  requested: 'clock',
  confirmed: 'check',
  arrived: 'user-check',
  completed: 'check-circle',
  no_show: 'user-x',
  firstVisit: 'star',
  series: 'repeat',
  online: 'globe',
} satisfies Record<string, IconName>;

export type Mark = keyof typeof markIcons;

export const allMarks = Object.keys(markIcons) as Mark[];

export function getMarkLabel(mark: Mark, t: TFunction): string {
  switch (mark) {
    case 'healthAlert':
    case 'firstVisit':
    case 'series':
    case 'online':
      return t(`calendar.marks.${mark}`);
    default:
      return t(`appointment.statuses.${mark}`);
  }
}

export function listMarks(appointment: Appointment): Mark[] {
  const flags: Partial<Record<Mark, boolean>> = {
    [appointment.status]: true,
    healthAlert: appointment.hasHealthAlert && appointment.status !== 'completed',
    firstVisit: appointment.isFirstVisit,
    series: appointment.seriesId !== undefined,
    online: appointment.source === 'online',
  };
  return allMarks.filter((mark) => flags[mark]);
}
