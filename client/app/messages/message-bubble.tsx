import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isolateLeftToRight, type Language } from '@kavua/common/language';
import { Text } from '@/components';

import { useStyles } from './message-bubble-styles';

const urlPattern = /https?:\/\/\S+/g;

/** A message's text, in the direction of its own language. */
export function MessageBubble({ text, language }: { text: string; language: Language }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text style={styles[language]}>{text.replace(urlPattern, isolateLeftToRight)}</Text>
    </View>
  );
}
