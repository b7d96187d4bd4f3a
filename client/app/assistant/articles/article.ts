import type { Language } from '@kavua/common/language';
import type { ParseKeys } from 'i18next';

import type { more } from '@/i18n/en/more';
import type { TabName } from '@/navigation/tab-names';
import type { Permission } from '@/services/api/generated/api';

export type ArticleRoute = TabName | keyof typeof more.items | 'NewAppointment';

interface ArticleText {
  title: string;
  /** A translation key in square brackets stands for that label, so that steps follow the screens. */
  steps: string[];
}

export interface Article extends Record<Language, ArticleText> {
  id: string;
  /** The screen that the answer's button opens. */
  route: ArticleRoute;
  /** Set if the task needs a permission that opening `route` does not. */
  permission?: Permission;
  relatedIds: string[];
}

export type StepPart = { text: string } | { labelKey: ParseKeys };

export function splitStep(step: string): StepPart[] {
  return step
    .split(/\[([\w.]+)\]/)
    .map((part, index) => (index % 2 === 0 ? { text: part } : { labelKey: part as ParseKeys }));
}
