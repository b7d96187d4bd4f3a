import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListCard, ListRow, Screen, Text } from '@/components';
import { useDevice, useSubmit } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

export function ImportClientsScreen({ navigation }: ScreenProps<'ImportClients'>): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  // Android's providers disagree on the types of CSV and vCard files, so the server checks the format.
  const { submit: pickFile } = useSubmit(() => files.pickDocument(['*/*']), {
    onSuccess: (file) => file && navigation.navigate('ImportFile', { file }),
  });

  return (
    <Screen title={t('clientData.import.title')}>
      <Text color="textSecondary">{t('clientData.import.intro')}</Text>
      <ListCard>
        <ListRow
          icon="file-text"
          tone="success"
          title={t('clientData.import.fromFile')}
          subtitle={t('clientData.import.fromFileHint')}
          onPress={pickFile}
        />
        <ListRow
          icon="smartphone"
          tone="blue"
          title={t('clientData.import.fromContacts')}
          subtitle={t('clientData.import.fromContactsHint')}
          onPress={() => navigation.navigate('ImportContacts')}
        />
      </ListCard>
      <Banner tone="neutral" icon="shield" message={t('clientData.import.guarantee')} />
    </Screen>
  );
}
