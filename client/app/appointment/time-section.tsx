import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime } from '@kavua/common/format-time';
import { shiftDate, type LocalDate } from '@kavua/common/local-date';
import { WeekStrip } from '@/app/calendar/week-strip';
import { Banner, FieldError, QueryView, SectionHeader, SegmentedControl } from '@/components';
import { useDisclosure } from '@/hooks';
import { useListSlotsQuery } from '@/services/api/generated/api';

import { DateTimeSheet } from './date-time-sheet';
import { toItemInputs, type FormSectionProps } from './form-values';
import { rebookWeekCounts } from './rebook-dates';
import { SlotChips, SlotChipsSkeleton } from './slot-chips';

interface TimeSectionProps extends FormSectionProps {
  /** Adds shortcuts to whole weeks after this date. */
  rebookBaseDate?: LocalDate;
  hasConflict: boolean;
  /** Suppresses the warning for a time that is not free, which saving itself causes. */
  isSaving: boolean;
  error?: string;
}

export function TimeSection({
  values,
  onChange,
  appointment,
  rebookBaseDate,
  hasConflict,
  isSaving,
  error,
}: TimeSectionProps): ReactNode {
  const { t } = useTranslation();
  const dateTimeSheet = useDisclosure();
  const { date, items, startMinute } = values;
  const hasItems = items.length > 0;
  const slotsQuery = useListSlotsQuery(
    { staffSlotQuery: { date, items: toItemInputs(items), excludeAppointmentId: appointment?.id } },
    { skip: !hasItems, refetchOnMountOrArgChange: true },
  );

  const freeMinutes = slotsQuery.currentData?.map((slot) => slot.startMinute);
  const isBookedTime =
    date === appointment?.date && startMinute === appointment.items[0].startMinute;
  const isUnlisted =
    startMinute !== null && !isBookedTime && freeMinutes?.includes(startMinute) === false;

  function selectDate(newDate: LocalDate): void {
    if (newDate !== date) onChange({ date: newDate, startMinute: null });
  }

  return (
    <>
      <SectionHeader
        title={t('appointment.time.title')}
        action={{ label: t('appointment.time.other'), onPress: dateTimeSheet.open }}
      />
      {rebookBaseDate && (
        <SegmentedControl
          options={rebookWeekCounts.map((count) => ({
            value: shiftDate(rebookBaseDate, count * 7),
            label: t('appointment.weekCount', { count }),
          }))}
          value={date}
          onChange={selectDate}
        />
      )}
      <WeekStrip
        date={date}
        staffIds={hasItems ? items.map((item) => item.staffId) : undefined}
        onSelectDate={selectDate}
      />
      {hasConflict && (
        <Banner
          tone="danger"
          title={t('appointment.time.conflict')}
          message={freeMinutes?.length ? t('appointment.time.conflictHint') : undefined}
        />
      )}
      {!hasConflict && <FieldError message={error} />}
      {hasItems ? (
        <QueryView isCompact query={slotsQuery} skeleton={<SlotChipsSkeleton />}>
          {(slots) => (
            <SlotChips
              // A conflict collapses the list, which brings its banner into view.
              key={String(hasConflict)}
              slots={slots}
              selectedMinute={startMinute}
              onSelect={(minute) => onChange({ startMinute: minute })}
            />
          )}
        </QueryView>
      ) : (
        <Banner icon="clock" message={t('appointment.time.needsService')} />
      )}
      {isUnlisted && !isSaving && (
        <Banner
          tone="warning"
          icon="alert-circle"
          message={t('appointment.time.notFree', { time: formatTime(startMinute) })}
        />
      )}
      <DateTimeSheet
        values={values}
        onChange={onChange}
        isOpen={dateTimeSheet.isOpen}
        onClose={dateTimeSheet.close}
      />
    </>
  );
}
