import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { WeeklyHoursEditor } from '@/app/business/weekly-hours-editor';
import { FormSwitchRow, ListCard } from '@/components';
import { useStaff } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import {
  useGetStaffHoursQuery,
  useUpdateStaffHoursMutation,
  type StaffHours,
} from '@/services/api/generated/api';

import { QueryScreen } from './query-screen';

function HoursForm({ staffId, hours }: { staffId: string; hours: StaffHours }): ReactNode {
  const { t } = useTranslation();
  const name = useStaff().staffById.get(staffId)?.name ?? '';
  const form = useForm({
    defaultValues: { hasOwnHours: hours.hasOwnHours, weeklyHours: { days: hours.days } },
  });
  const { control } = form;
  const isEditorVisible = useWatch({ control, name: 'hasOwnHours' });
  const { field } = useController({ control, name: 'weeklyHours' });
  const [updateHours] = useUpdateStaffHoursMutation();

  return (
    <SettingsFormScreen
      title={t('staff.hours.title')}
      form={form}
      onSave={({ hasOwnHours, weeklyHours }) =>
        updateHours({ id: staffId, staffHours: { hasOwnHours, ...weeklyHours } }).unwrap()
      }
    >
      <ListCard>
        <FormSwitchRow
          control={control}
          name="hasOwnHours"
          title={t('staff.hours.own')}
          subtitle={t('staff.hours.ownHint', { name })}
        />
      </ListCard>
      {isEditorVisible && <WeeklyHoursEditor value={field.value} onChange={field.onChange} />}
    </SettingsFormScreen>
  );
}

export function StaffHoursScreen({ route }: ScreenProps<'StaffHours'>): ReactNode {
  const { t } = useTranslation();
  const { staffId } = route.params;
  const query = useGetStaffHoursQuery({ id: staffId });

  return (
    <QueryScreen title={t('staff.hours.title')} query={query}>
      {(hours) => <HoursForm staffId={staffId} hours={hours} />}
    </QueryScreen>
  );
}
