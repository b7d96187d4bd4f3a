import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Card, Column, EmptyState, Icon, Screen, Text } from '@/components';
import { useLanguage } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { ArticleCard } from './article-card';
import type { Article } from './articles/article';
import { useStyles } from './assistant-screen-styles';
import { QuestionComposer } from './question-composer';
import { findArticle } from './search/find-article';
import { getSearchIndex } from './search/search-index';
import { TopicChips } from './topic-chips';

const suggestedIds = [
  'bookAppointment',
  'shareBookingLink',
  'chargeClient',
  'addTimeOff',
  'addStaff',
  'importClients',
];

interface Exchange {
  question: string;
  isSpoken: boolean;
  article: Article | undefined;
}

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const lastIndex = exchanges.length - 1;

  // Building the index blocks the JavaScript thread, so it runs before the user starts to type.
  useEffect(
    () => navigation.addListener('transitionEnd', () => getSearchIndex(language)),
    [navigation, language],
  );

  function askQuestion(question: string, isSpoken: boolean, article = findArticle(question)): void {
    setExchanges((previous) => [...previous, { question, isSpoken, article }]);
  }

  function selectArticle(article: Article): void {
    askQuestion(article[language].title, false, article);
  }

  function scrollToExchange(event: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: event.nativeEvent.layout.y });
  }

  return (
    <Screen
      title={t('assistant.title')}
      isScrollable={false}
      hasOfflineBanner={false}
      footer={<QuestionComposer onAsk={askQuestion} />}
    >
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.conversation}
        keyboardShouldPersistTaps="handled"
      >
        {exchanges.length === 0 && (
          <Column>
            <EmptyState
              isCompact
              icon="message-circle"
              title={t('assistant.welcome')}
              message={t('assistant.welcomeHint')}
            />
            <TopicChips
              title={t('assistant.suggestions')}
              articleIds={suggestedIds}
              onSelect={selectArticle}
            />
          </Column>
        )}
        {exchanges.map(({ question, isSpoken, article }, index) => (
          <Column key={index} onLayout={index === lastIndex ? scrollToExchange : undefined}>
            <View style={styles.question}>
              {isSpoken && <Icon name="mic" size={16} color="onPrimary" />}
              <Text color="onPrimary" style={styles.questionText}>
                {question}
              </Text>
            </View>
            {article ? (
              <ArticleCard article={article} />
            ) : (
              <Card>
                <Text>{t('assistant.noMatch')}</Text>
              </Card>
            )}
            {index === lastIndex && (
              <TopicChips
                title={t(article ? 'assistant.related' : 'assistant.suggestions')}
                articleIds={article?.relatedIds ?? suggestedIds}
                onSelect={selectArticle}
              />
            )}
          </Column>
        ))}
      </ScrollView>
    </Screen>
  );
}
