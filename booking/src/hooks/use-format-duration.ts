import { formatDuration } from '@kavua/common/format-time';
import { useTranslation } from 'react-i18next';

import { getLanguage } from '@/i18n';

/** Separate from `useFormatters`, which would add date-fns to the first load. */
export function useFormatDuration(): (minutes: number) => string {
  // Subscribes the caller to changes of language.
  useTranslation();
  return (minutes) => formatDuration(minutes, getLanguage());
}
