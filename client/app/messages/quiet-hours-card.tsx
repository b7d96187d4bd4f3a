import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSwitchRow, FormTimeField, ListCard, Row } from '@/components';

import type { MessageSettingsValues } from './message-settings-form';
import { styles } from './quiet-hours-card-styles';

export function QuietHoursCard({
  control,
}: {
  control: Control<MessageSettingsValues>;
}): ReactNode {
  const { t } = useTranslation();
  const hasQuietHours = useWatch({ control, name: 'hasQuietHours' });

  return (
    <ListCard>
      <View>
        <FormSwitchRow
          control={control}
          name="hasQuietHours"
          icon="moon"
          tone="violet"
          title={t('messages.settings.quietHours')}
          subtitle={t('messages.settings.quietHoursHint')}
        />
        {hasQuietHours && (
          <Row align="flex-start" style={styles.times}>
            <FormTimeField
              isFlexible
              control={control}
              name="quietHours.startMinute"
              label={t('messages.settings.quietStart')}
            />
            <FormTimeField
              isFlexible
              control={control}
              name="quietHours.endMinute"
              label={t('messages.settings.quietEnd')}
            />
          </Row>
        )}
      </View>
    </ListCard>
  );
}
