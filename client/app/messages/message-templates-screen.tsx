import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { languages } from '@kavua/common/language';
import { Badge, ListCard, ListRow, QueryView, Screen, SegmentedControl, Text } from '@/components';
import { useBusiness } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListMessageTemplatesQuery, type MessageTemplate } from '@/services/api/generated/api';

import { messageTypeIcons } from './message-type-icons';

export function MessageTemplatesScreen({ navigation }: ScreenProps<'MessageTemplates'>): ReactNode {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useBusiness().profile.language);
  const query = useListMessageTemplatesQuery();
  const languageOptions = languages.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
  }));

  function renderRow({ type, body, defaultBody }: MessageTemplate): ReactNode {
    return (
      <ListRow
        key={type}
        {...messageTypeIcons[type]}
        title={t(`messages.types.${type}`)}
        trailing={
          body !== defaultBody && <Badge tone="success" label={t('messages.templates.edited')} />
        }
        hasChevron
        onPress={() => navigation.navigate('EditMessageTemplate', { type, language })}
      />
    );
  }

  return (
    <Screen
      title={t('messages.templates.title')}
      toolbar={
        <SegmentedControl options={languageOptions} value={language} onChange={setLanguage} />
      }
    >
      <Text color="textSecondary">{t('messages.templates.languageHint')}</Text>
      <QueryView query={query}>
        {(templates) => (
          <ListCard>
            {templates.filter((template) => template.language === language).map(renderRow)}
          </ListCard>
        )}
      </QueryView>
    </Screen>
  );
}
