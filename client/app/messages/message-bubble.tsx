import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isolateLeftToRight, type Language } from '@kavua/common/language';
import { Text } from '@/components';

import { useStyles } from './message-bubble-styles';

const urlPattern = /https?:\/\/\S+/g;

/** A message's text, in the direction of its own language. */
export function MessageBubble({ text, language }: { text: string; language: Language }): ReactNode {
  const styles = useStyles();
  const direction = useTranslation().i18n.dir(language);

  return (
    <View style={[styles.bubble, { direction }]}>
      <Text style={{ writingDirection: direction }}>
        {text.replace(urlPattern, isolateLeftToRight)}
      </Text>
    </View>
  );
}
