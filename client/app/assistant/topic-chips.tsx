import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useLanguage } from '@/hooks';

import { listArticles } from './articles';
import type { Article } from './articles/article';
import { useStyles } from './assistant-screen-styles';

interface TopicChipsProps {
  title: string;
  articleIds: string[];
  onSelect: (article: Article) => void;
}

export function TopicChips({ title, articleIds, onSelect }: TopicChipsProps): ReactNode {
  const { language } = useLanguage();
  const styles = useStyles();
  return (
    <View>
      <Text preset="caption">{title}</Text>
      <View style={styles.topics}>
        {listArticles(articleIds).map((article) => (
          <Touchable key={article.id} style={styles.topicTarget} onPress={() => onSelect(article)}>
            <View style={styles.topic}>
              <Text preset="caption" weight="medium" color="text">
                {article[language].title}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
