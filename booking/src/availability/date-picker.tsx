import {
  getMonthEnd,
  getMonthStart,
  getWeekStart,
  listMonthWeeks,
  listWeekDates,
  shiftDate,
} from '@kavua/common/local-date';
import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { ChevronLeft, ChevronRight } from 'react-feather';
import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/api/generated/schema';
import { ArrowButton, Button } from '@/components/button';
import { Choice } from '@/components/choice';
import { useFormatters } from '@/hooks/use-formatters';

import styles from './date-picker.module.css';
import { clampDate, type DateRange } from './date-ranges';
import { useBookableRange } from './use-bookable-range';

interface DatePickerProps {
  /** Undefined while loading, like `availableDates`. */
  date?: LocalDate;
  availableDates?: LocalDate[];
  onChange: (date: LocalDate) => void;
}

function getWeekRange(date: LocalDate): DateRange {
  const from = getWeekStart(date);
  return { from, to: shiftDate(from, 6) };
}

function getMonthRange(date: LocalDate): DateRange {
  return { from: getMonthStart(date), to: getMonthEnd(date) };
}

function isInRange(date: LocalDate, { from, to }: DateRange): boolean {
  return date >= from && date <= to;
}

/** A week strip that expands to a month. */
export function DatePicker({ date, availableDates, onChange }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const bookableRange = useBookableRange();
  const [view, setView] = useState<'week' | 'month'>('week');
  const otherView = view === 'week' ? 'month' : 'week';
  const getViewRange = view === 'week' ? getWeekRange : getMonthRange;
  const anchorDate = date ?? bookableRange.from;
  const viewRange = getViewRange(anchorDate);
  const weekDates = listWeekDates(anchorDate);
  const gridDates = view === 'week' ? weekDates : listMonthWeeks(anchorDate).flat();

  /** Moves to the week or month of `targetDate`, and to its first date that has a slot. */
  function showPeriod(targetDate: LocalDate): void {
    const range = getViewRange(targetDate);
    const firstAvailableDate = availableDates?.find((candidate) => isInRange(candidate, range));
    onChange(firstAvailableDate ?? clampDate(range.from, bookableRange));
  }

  function renderDay(day: LocalDate): ReactElement {
    if (!isInRange(day, viewRange)) return <span key={day} />;
    const isUnavailable = availableDates && !availableDates.includes(day);
    return (
      <Choice
        key={day}
        className={clsx(styles.day, isUnavailable && styles.unavailable)}
        name="date"
        aria-label={
          isUnavailable ? t('time.unavailableDate', { date: formatDate(day) }) : formatDate(day)
        }
        checked={day === date}
        disabled={!isInRange(day, bookableRange)}
        onChange={() => onChange(day)}
      >
        {view === 'week' && <span className={styles.weekday}>{formatDate(day, 'weekday')}</span>}
        <span className={styles.number}>{formatDate(day, 'day')}</span>
      </Choice>
    );
  }

  return (
    <div>
      <div className={styles.header}>
        <h2 aria-live="polite">{formatDate(anchorDate, 'longMonth')}</h2>
        <Button variant="text" onClick={() => setView(otherView)}>
          {t(`time.${otherView}.show`)}
        </Button>
        <ArrowButton
          icon={ChevronLeft}
          label={t(`time.${view}.previous`)}
          disabled={viewRange.from <= bookableRange.from}
          onClick={() => showPeriod(shiftDate(viewRange.from, -1))}
        />
        <ArrowButton
          icon={ChevronRight}
          label={t(`time.${view}.next`)}
          disabled={viewRange.to >= bookableRange.to}
          onClick={() => showPeriod(shiftDate(viewRange.to, 1))}
        />
      </div>
      <div className={styles.grid} role="radiogroup" aria-label={t('time.date')}>
        {view === 'month' &&
          weekDates.map((day, weekday) => (
            <span key={weekday} className={styles.weekday} aria-hidden>
              {formatDate(day, 'weekday')}
            </span>
          ))}
        {gridDates.map(renderDay)}
      </div>
    </div>
  );
}
