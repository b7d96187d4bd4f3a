import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTimeRange } from '@kavua/common/format-date';
import { listWeekDates } from '@kavua/common/local-date';
import { ListCard, SwitchRow, Text } from '@/components';
import { useLanguage } from '@/hooks';
import type { WeeklyHours, WorkingDay } from '@/services/api/generated/api';

import { closeWeekday, midweekDays, openWeekday, setWorkingDays } from './weekly-hours';
import { WorkingDaySheet } from './working-day-sheet';

// Any week serves, since only the names of its days are shown.
const referenceWeek = listWeekDates('2023-01-01');

interface WeeklyHoursEditorProps {
  value: WeeklyHours;
  /** Receives only valid hours. */
  onChange: (hours: WeeklyHours) => void;
}

export function WeeklyHoursEditor({ value, onChange }: WeeklyHoursEditorProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const [editedDay, setEditedDay] = useState<WorkingDay | null>(null);
  const weekdayNames = referenceWeek.map((date) => formatDate(date, 'longWeekday', language));

  function describeBreaks({ breaks }: WorkingDay): string {
    return breaks
      .map((range) =>
        t('business.hours.breakAt', { range: formatTimeRange(range.startMinute, range.endMinute) }),
      )
      .join('\n');
  }

  function applyDay(day: WorkingDay, isForMidweek: boolean): void {
    const openMidweekDays = value.days
      .map(({ weekday }) => weekday)
      .filter((weekday) => midweekDays.includes(weekday));
    onChange(setWorkingDays(value, day, isForMidweek ? openMidweekDays : [day.weekday]));
    setEditedDay(null);
  }

  return (
    <>
      <ListCard>
        {weekdayNames.map((name, weekday) => {
          const day = value.days.find((candidate) => candidate.weekday === weekday);
          return (
            <SwitchRow
              key={weekday}
              title={name}
              subtitle={day && describeBreaks(day)}
              trailing={
                day ? (
                  <Text preset="label" color="primary">
                    {formatTimeRange(day.startMinute, day.endMinute)}
                  </Text>
                ) : (
                  <Text color="textSecondary">{t('business.hours.closed')}</Text>
                )
              }
              value={day !== undefined}
              onPress={day && (() => setEditedDay(day))}
              onChange={(isOpen) =>
                onChange(isOpen ? openWeekday(value, weekday) : closeWeekday(value, weekday))
              }
            />
          );
        })}
      </ListCard>
      {editedDay && (
        <WorkingDaySheet
          title={weekdayNames[editedDay.weekday]}
          initialDay={editedDay}
          onApply={applyDay}
          onClose={() => setEditedDay(null)}
        />
      )}
    </>
  );
}
