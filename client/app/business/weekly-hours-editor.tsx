import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@kavua/common/format-date';
import { formatTimeRange } from '@kavua/common/format-time';
import { listWeekDates } from '@kavua/common/local-date';
import { Column, Icon, ListCard, Row, SwitchRow, Text } from '@/components';
import { useLanguage } from '@/hooks';
import type { WeeklyHours, WorkingDay } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import { closeWeekday, midweekDays, openWeekday, setWorkingDays } from './weekly-hours';
import { WorkingDaySheet } from './working-day-sheet';

// Any week serves, since only the names of its days are shown.
const referenceWeek = listWeekDates('2023-01-01');

function DaySummary({ day }: { day?: WorkingDay }): ReactNode {
  const { t } = useTranslation();
  if (!day) return <Text color="textSecondary">{t('business.hours.closed')}</Text>;

  const breakRanges = day.breaks.map((range) =>
    formatTimeRange(range.startMinute, range.endMinute),
  );
  return (
    <Column gap={0} align="flex-end">
      <Text preset="label" color="primary">
        {formatTimeRange(day.startMinute, day.endMinute)}
      </Text>
      {breakRanges.map((range) => (
        <Row key={range} gap={spacing.tiny}>
          <Icon name="coffee" size={12} color="textSecondary" />
          <Text preset="caption" aria-label={t('business.hours.breakAt', { range })}>
            {range}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface WeeklyHoursEditorProps {
  value: WeeklyHours;
  /** Receives only valid hours. */
  onChange: (hours: WeeklyHours) => void;
}

export function WeeklyHoursEditor({ value, onChange }: WeeklyHoursEditorProps): ReactNode {
  const { language } = useLanguage();
  const [editedDay, setEditedDay] = useState<WorkingDay | null>(null);
  const weekdayNames = referenceWeek.map((date) => formatDate(date, 'longWeekday', language));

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
              trailing={<DaySummary day={day} />}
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
