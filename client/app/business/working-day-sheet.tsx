import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddRow,
  Button,
  FieldError,
  IconButton,
  Row,
  RowList,
  Sheet,
  SwitchRow,
  TimeField,
} from '@/components';
import { useGuardedClose } from '@/hooks';
import type { MinuteRange, WorkingDay } from '@/services/api/generated/api';
import { spacing } from '@/theme';

import {
  appendBreak,
  maxBreakCount,
  midweekDays,
  sortRanges,
  validateWorkingDay,
} from './weekly-hours';

const endOfDayMinute = 24 * 60;

interface RangeFieldsProps {
  startLabel: string;
  endLabel: string;
  range: MinuteRange;
  onChange: (change: Partial<MinuteRange>) => void;
}

function RangeFields({
  startLabel,
  endLabel,
  range,
  onChange,
  children,
}: PropsWithChildren<RangeFieldsProps>): ReactNode {
  return (
    <Row align="flex-end" gap={spacing.small}>
      <TimeField
        isFlexible
        label={startLabel}
        value={range.startMinute}
        onChange={(startMinute) => onChange({ startMinute })}
      />
      <TimeField
        isFlexible
        label={endLabel}
        value={range.endMinute}
        onChange={(minute) => onChange({ endMinute: minute === 0 ? endOfDayMinute : minute })}
      />
      {children}
    </Row>
  );
}

interface WorkingDaySheetProps {
  title: string;
  initialDay: WorkingDay;
  onApply: (day: WorkingDay, isForMidweek: boolean) => void;
  onClose: () => void;
}

export function WorkingDaySheet({
  title,
  initialDay,
  onApply,
  onClose,
}: WorkingDaySheetProps): ReactNode {
  const { t } = useTranslation();
  const [day, setDay] = useState(initialDay);
  const [isForMidweek, setIsForMidweek] = useState(false);
  const closeSheet = useGuardedClose(day !== initialDay, onClose);
  const error = validateWorkingDay(day);

  function updateBreak(target: MinuteRange, change: Partial<MinuteRange>): void {
    setDay({
      ...day,
      breaks: day.breaks.map((range) => (range === target ? { ...range, ...change } : range)),
    });
  }

  function removeBreak(target: MinuteRange): void {
    setDay({ ...day, breaks: day.breaks.filter((range) => range !== target) });
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={closeSheet}
      footer={
        <>
          <FieldError message={error && t(`business.hours.errors.${error}`)} />
          <Button
            label={t('common.done')}
            isDisabled={error !== undefined}
            onPress={() => onApply({ ...day, breaks: sortRanges(day.breaks) }, isForMidweek)}
          />
        </>
      }
    >
      <RangeFields
        startLabel={t('business.hours.opens')}
        endLabel={t('business.hours.closes')}
        range={day}
        onChange={(change) => setDay({ ...day, ...change })}
      />
      {day.breaks.map((range, index) => (
        <RangeFields
          key={index}
          startLabel={t('business.hours.breakFrom')}
          endLabel={t('business.hours.breakUntil')}
          range={range}
          onChange={(change) => updateBreak(range, change)}
        >
          <IconButton
            isPlain
            icon="trash-2"
            label={t('business.hours.removeBreak')}
            onPress={() => removeBreak(range)}
          />
        </RangeFields>
      ))}
      <RowList>
        {day.breaks.length < maxBreakCount && (
          <AddRow label={t('business.hours.addBreak')} onPress={() => setDay(appendBreak(day))} />
        )}
        {midweekDays.includes(day.weekday) && (
          <SwitchRow
            title={t('business.hours.applyToMidweek')}
            subtitle={t('business.hours.applyToMidweekHint')}
            value={isForMidweek}
            onChange={setIsForMidweek}
          />
        )}
      </RowList>
    </Sheet>
  );
}
