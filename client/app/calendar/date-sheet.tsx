import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import { Chip, ChipGrid, MonthPicker, Sheet } from '@/components';
import { useToday } from '@/hooks';

// The usual intervals between a regular's visits.
const shortcutWeekCounts = [2, 3, 4, 6, 8];

interface DateSheetProps {
  isOpen: boolean;
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({ isOpen, date, onSelectDate, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  function selectDate(selectedDate: LocalDate): void {
    onClose();
    onSelectDate(selectedDate);
  }

  return (
    <Sheet isOpen={isOpen} title={t('calendar.goToDate')} onClose={onClose}>
      <MonthPicker value={date} onChange={selectDate} />
      <ChipGrid columnCount={3}>
        <Chip label={t('common.today')} onPress={() => selectDate(today)} />
        {shortcutWeekCounts.map((count) => (
          <Chip
            key={count}
            label={t('calendar.inWeeks', { count })}
            onPress={() => selectDate(shiftDate(today, count * 7))}
          />
        ))}
      </ChipGrid>
    </Sheet>
  );
}
