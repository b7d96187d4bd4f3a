import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, ListCard, ListRow, SectionHeader } from '@/components';
import { useLanguage } from '@/hooks';

import { listArticles } from './articles';
import type { Article } from './articles/article';
import { suggestedIds, suggestedTopics } from './suggested-topics';

export function AssistantWelcome({
  onSelect,
}: {
  onSelect: (article: Article) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();

  return (
    <Column>
      <EmptyState
        isCompact
        icon="message-circle"
        title={t('assistant.welcome')}
        message={t('assistant.welcomeHint')}
      />
      <SectionHeader title={t('assistant.suggestions')} />
      <ListCard>
        {listArticles(suggestedIds).map((article) => (
          <ListRow
            key={article.id}
            {...suggestedTopics[article.id]}
            title={article[language].title}
            onPress={() => onSelect(article)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
