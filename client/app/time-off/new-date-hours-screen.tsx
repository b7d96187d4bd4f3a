import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shiftDate } from '@kavua/common/local-date';
import {
  Banner,
  Button,
  Column,
  FormDateField,
  FormSelectField,
  FormTimeField,
  Row,
  Screen,
} from '@/components';
import { useSubmit, useToday, useUnsavedChangesGuard, useZodForm } from '@/hooks';
import { useSetDateHoursMutation } from '@/services/api/generated/api';

import { useStaffOptions } from './staff-options';
import {
  createDateHoursSchema,
  toDateHoursInput,
  wholeBusinessValue,
  type DateHoursValues,
} from './time-off-form';

export function NewDateHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const staffOptions = useStaffOptions();
  const form = useZodForm(createDateHoursSchema(t), {
    staffId: wholeBusinessValue,
    date: shiftDate(today, 1),
    startMinute: 9 * 60,
    endMinute: 14 * 60,
  });
  const { control } = form;
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const [setDateHours] = useSetDateHoursMutation();
  const { submit, isSubmitting } = useSubmit(
    (values: DateHoursValues) =>
      setDateHours({ dateHoursInput: toDateHoursInput(values) }).unwrap(),
    { form, successMessage: t('common.saved'), onSuccess: exitScreen },
  );
  const saveButton = (
    <Button
      requiresConnection
      label={t('common.save')}
      isLoading={isSubmitting}
      onPress={form.handleSubmit(submit)}
    />
  );

  return (
    <Screen header="close" title={t('timeOff.dateHours.title')} footer={saveButton}>
      <FormSelectField
        control={control}
        name="staffId"
        label={t('timeOff.staff')}
        options={staffOptions}
      />
      <FormDateField
        control={control}
        name="date"
        label={t('timeOff.dateHours.date')}
        minDate={today}
      />
      <Row align="flex-start">
        <Column isFlexible>
          <FormTimeField control={control} name="startMinute" label={t('timeOff.startTime')} />
        </Column>
        <Column isFlexible>
          <FormTimeField control={control} name="endMinute" label={t('timeOff.endTime')} />
        </Column>
      </Row>
      <Banner message={t('timeOff.dateHours.effect')} />
    </Screen>
  );
}
