import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Card, Column, Icon, Screen, Text } from '@/components';
import { useLanguage } from '@/hooks';
import type { ScreenProps } from '@/navigation/param-lists';

import { ArticleCard } from './article-card';
import type { Article } from './articles/article';
import { useStyles } from './assistant-screen-styles';
import { AssistantWelcome } from './assistant-welcome';
import { QuestionComposer } from './question-composer';
import { findArticle } from './search/find-article';
import { getSearchIndex } from './search/search-index';
import { suggestedIds } from './suggested-topics';
import { TopicChips } from './topic-chips';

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
        {exchanges.length === 0 && <AssistantWelcome onSelect={selectArticle} />}
        {exchanges.map(({ question, isSpoken, article }, index) => (
          <Column key={index} onLayout={index === lastIndex ? scrollToExchange : undefined}>
            <View style={styles.question}>
              {isSpoken && <Icon name="mic" size={18} color="onPrimary" />}
              <Text preset="control" color="onPrimary" style={styles.questionText}>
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
