import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Text } from '@/components';
import { useBusiness } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useUpdateBusinessHoursMutation } from '@/services/api/generated/api';

import { SettingsFormScreen } from './settings-form-screen';
import { WeeklyHoursEditor } from './weekly-hours-editor';

export function BusinessHoursScreen({ navigation }: ScreenProps<'BusinessHours'>): ReactNode {
  const { t } = useTranslation();
  const { weeklyHours } = useBusiness();
  const form = useForm({ defaultValues: { weeklyHours } });
  const { field } = useController({ control: form.control, name: 'weeklyHours' });
  const [updateHours] = useUpdateBusinessHoursMutation();

  return (
    <SettingsFormScreen
      title={t('business.hours.title')}
      form={form}
      onSave={(values) => updateHours(values).unwrap()}
    >
      <Text color="textSecondary">{t('business.hours.hint')}</Text>
      <WeeklyHoursEditor value={field.value} onChange={field.onChange} />
      <ListCard>
        <ListRow
          icon="sun"
          tone="orange"
          title={t('more.items.TimeOff.title')}
          subtitle={t('more.items.TimeOff.subtitle')}
          onPress={() => navigation.navigate('TimeOff')}
        />
      </ListCard>
    </SettingsFormScreen>
  );
}
