import { useProfile } from '@/hooks/use-profile';

import type { DateRange } from './date-ranges';

export function useBookableRange(): DateRange {
  const { today, lastBookableDate } = useProfile();
  return { from: today, to: lastBookableDate };
}
