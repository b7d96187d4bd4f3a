import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, shiftDate, type LocalDate } from '@kavua/common/local-date';
import {
  Banner,
  DateField,
  FormDateField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
  ListCard,
  Row,
} from '@/components';
import { useHasPermission, useToday } from '@/hooks';

import { useStaffOptions } from './staff-options';
import { maxReasonLength, type TimeOffValues } from './time-off-form';

export function TimeOffFields({ form }: { form: UseFormReturn<TimeOffValues> }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const canChooseStaff = useHasPermission('calendar.all');
  const staffOptions = useStaffOptions();
  const { control } = form;
  const [isAllDay, startDate] = useWatch({ control, name: ['isAllDay', 'startDate'] });

  /** Shifts the end date too, which preserves the number of days. */
  function changeStartDate(date: LocalDate): void {
    const endDate = shiftDate(form.getValues('endDate'), countDaysBetween(startDate, date));
    form.setValue('startDate', date, { shouldDirty: true });
    form.setValue('endDate', endDate, { shouldDirty: true });
  }

  return (
    <>
      {canChooseStaff && (
        <FormSelectField
          control={control}
          name="staffId"
          label={t('timeOff.staff')}
          options={staffOptions}
        />
      )}
      <ListCard>
        <FormSwitchRow control={control} name="isAllDay" title={t('timeOff.allDay')} />
      </ListCard>
      <Row canWrap align="flex-start">
        <View style={styles.date}>
          <DateField
            label={t('timeOff.startDate')}
            value={startDate}
            minDate={today}
            onChange={changeStartDate}
          />
        </View>
        {!isAllDay && (
          <View style={styles.time}>
            <FormTimeField control={control} name="startMinute" label={t('timeOff.startTime')} />
          </View>
        )}
      </Row>
      <Row canWrap align="flex-start">
        <View style={styles.date}>
          <FormDateField
            control={control}
            name="endDate"
            label={t('timeOff.endDate')}
            minDate={startDate}
          />
        </View>
        {!isAllDay && (
          <View style={styles.time}>
            <FormTimeField control={control} name="endMinute" label={t('timeOff.endTime')} />
          </View>
        )}
      </Row>
      <FormTextField
        control={control}
        name="reason"
        label={t('timeOff.reason')}
        placeholder={t('timeOff.reasonPlaceholder')}
        maxLength={maxReasonLength}
      />
      <Banner message={t('timeOff.effect')} />
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 3, flexBasis: 160 },
  time: { flexGrow: 2, flexBasis: 108 },
});
