import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** For the sections of a tab, as opposed to those of a form. */
  isLarge?: boolean;
}

export function SectionHeader({ title, action, isLarge }: SectionHeaderProps): ReactNode {
  return (
    <Row style={styles.header}>
      <Text role="heading" preset={isLarge ? 'heading' : 'subheading'} style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="link" isSmall style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4 },
  title: { flex: 1 },
  action: { marginVertical: -7 },
});
