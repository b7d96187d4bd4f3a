import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListSkeleton, Screen } from '@/components';
import {
  useBusiness,
  useHasPermission,
  useMembership,
  useStaff,
  useSubmit,
  useToday,
  useUnsavedChangesGuard,
  useZodForm,
} from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useCreateTimeOffMutation } from '@/services/api/generated/api';

import { OverlappingAppointments } from './overlapping-appointments';
import { TimeOffFields } from './time-off-fields';
import { createTimeOffSchema, toTimeOffInput, type TimeOffValues } from './time-off-form';

/** Returns the user's own ID, or nothing for a receptionist, who has no calendar and must choose. */
function useDefaultStaffId(): string | undefined {
  const { staffId } = useMembership();
  const canChooseStaff = useHasPermission('calendar.all');
  const hasNoCalendar = useStaff().staffById.get(staffId)?.isBookable === false;
  return canChooseStaff && hasNoCalendar ? undefined : staffId;
}

export function NewTimeOffScreen({ route }: ScreenProps<'NewTimeOff'>): ReactNode {
  const { t } = useTranslation();
  // The form reads its default staff member once, on mount.
  if (!useStaff().isLoading) return <TimeOffForm {...route.params} />;

  return (
    <Screen header="close" title={t('timeOff.add')}>
      <ListSkeleton />
    </Screen>
  );
}

function TimeOffForm(initialValues: { date?: string; staffId?: string }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useBusiness().profile;
  const today = useToday();
  const defaultStaffId = useDefaultStaffId();
  const { date = today, staffId = defaultStaffId } = initialValues;
  const startDate = date < today ? today : date;
  const form = useZodForm(createTimeOffSchema(t), {
    staffId,
    isAllDay: true,
    startDate,
    startMinute: 12 * 60,
    endDate: startDate,
    endMinute: 13 * 60,
    reason: '',
  });
  const [createTimeOff, { data: result }] = useCreateTimeOffMutation();
  const { exitScreen } = useUnsavedChangesGuard(form.formState.isDirty && !result);
  const { submit, isSubmitting } = useSubmit(
    (values: TimeOffValues) =>
      createTimeOff({ timeOffInput: toTimeOffInput(values, timeZone) }).unwrap(),
    {
      form,
      successMessage: t('timeOff.saved'),
      onSuccess: ({ overlappingAppointments }) => {
        if (overlappingAppointments.length === 0) exitScreen();
      },
    },
  );

  if (result?.overlappingAppointments.length) {
    const doneButton = <Button label={t('common.done')} onPress={exitScreen} />;
    return (
      <Screen header="close" title={t('timeOff.overlap.title')} footer={doneButton}>
        <OverlappingAppointments {...result} />
      </Screen>
    );
  }

  const saveButton = (
    <Button
      requiresConnection
      label={t('common.save')}
      isLoading={isSubmitting}
      onPress={form.handleSubmit(submit)}
    />
  );
  return (
    <Screen header="close" title={t('timeOff.add')} footer={saveButton}>
      <TimeOffFields form={form} />
    </Screen>
  );
}
