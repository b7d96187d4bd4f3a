import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { languages, type Language } from '@kavua/common/language';
import {
  Badge,
  EmptyState,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SegmentedControl,
  SplitView,
  Text,
} from '@/components';
import { useBusiness, useEditorSelection } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';
import { useListMessageTemplatesQuery, type MessageTemplate } from '@/services/api/generated/api';
import { useIsTablet } from '@/theme';

import { messageTypeIcons } from './message-type-icons';
import { TemplatePane } from './template-pane';

export function MessageTemplatesScreen({ navigation }: ScreenProps<'MessageTemplates'>): ReactNode {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const [language, setLanguage] = useState(useBusiness().profile.language);
  const query = useListMessageTemplatesQuery();
  const { editor, openEditor, closeEditor } = useEditorSelection<MessageTemplate>(
    ({ type }) => type,
  );
  const languageOptions = languages.map((value) => ({
    value,
    label: t(`common.languages.${value}`),
  }));

  async function selectLanguage(nextLanguage: Language): Promise<void> {
    if (nextLanguage !== language && (await closeEditor())) setLanguage(nextLanguage);
  }

  function openTemplate(template: MessageTemplate): void {
    if (isTablet) void openEditor(template);
    else navigation.navigate('EditMessageTemplate', { template });
  }

  function renderRow(template: MessageTemplate): ReactNode {
    const { type, body, defaultBody } = template;
    return (
      <ListRow
        key={type}
        {...messageTypeIcons[type]}
        title={t(`messages.types.${type}`)}
        trailing={
          body !== defaultBody && <Badge tone="success" label={t('messages.templates.edited')} />
        }
        hasChevron={!isTablet}
        isSelected={type === editor?.item?.type}
        onPress={() => openTemplate(template)}
      />
    );
  }

  const list = (
    <Screen
      title={t('messages.templates.title')}
      toolbar={
        <SegmentedControl options={languageOptions} value={language} onChange={selectLanguage} />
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
  const detail = editor?.item ? (
    <TemplatePane key={editor.key} editor={editor} template={editor.item} />
  ) : (
    <EmptyState
      isCompact
      icon="edit-3"
      tone="neutral"
      title={t('messages.templates.noSelection')}
    />
  );

  return <SplitView list={list} detail={detail} />;
}
