import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SettingsFormScreen } from '@/app/business/settings-form-screen';
import { QueryScreen } from '@/app/staff/query-screen';
import { Card, FormSelectField, FormSwitchRow, ListCard, ListRow } from '@/components';
import { useAppNavigation, useBusiness } from '@/hooks';
import {
  useGetMessageSettingsQuery,
  useUpdateMessageSettingsMutation,
  type MessageSettings,
} from '@/services/api/generated/api';

import { toFormValues, toMessageSettings } from './message-settings-form';
import { QuietHoursCard } from './quiet-hours-card';

const reminderHourPresets = [2, 4, 12, 24, 48, 72];

export function MessageSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('messages.settings.title')} query={useGetMessageSettingsQuery()}>
      {(settings) => <MessageSettingsForm settings={settings} />}
    </QueryScreen>
  );
}

function MessageSettingsForm({ settings }: { settings: MessageSettings }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { cancelWindowHours } = useBusiness().bookingRules;
  const form = useForm({ defaultValues: toFormValues(settings) });
  const [updateSettings] = useUpdateMessageSettingsMutation();
  const reminderOptions = [...new Set([...reminderHourPresets, settings.reminderHours])].map(
    (hours) => ({
      value: hours,
      label: t('messages.settings.hoursBefore', { count: hours }),
    }),
  );

  return (
    <SettingsFormScreen
      title={t('messages.settings.title')}
      form={form}
      onSave={(values) => updateSettings({ messageSettings: toMessageSettings(values) }).unwrap()}
    >
      <Card>
        <FormSelectField
          control={form.control}
          name="reminderHours"
          label={t('messages.settings.reminder')}
          hint={t('messages.settings.reminderHint')}
          options={reminderOptions}
        />
      </Card>
      <ListCard>
        <FormSwitchRow
          control={form.control}
          name="birthdayOn"
          icon="gift"
          tone="rose"
          title={t('messages.types.birthday')}
          subtitle={t('messages.settings.birthdayHint')}
        />
      </ListCard>
      <QuietHoursCard control={form.control} />
      <ListCard>
        <ListRow
          icon="edit-3"
          tone="blue"
          title={t('messages.templates.title')}
          subtitle={t('messages.templates.hint')}
          onPress={() => navigation.navigate('MessageTemplates')}
        />
        <ListRow
          icon="repeat"
          tone="warning"
          title={t('business.rules.cancelWindowHours.title')}
          subtitle={
            cancelWindowHours === 0
              ? t('business.rules.noLimit')
              : t('business.rules.cancelWindowHours.option', {
                  period: t('business.rules.hours', { count: cancelWindowHours }),
                })
          }
          onPress={() => navigation.navigate('BookingRules')}
        />
      </ListCard>
    </SettingsFormScreen>
  );
}
