import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsNarrow } from '@/theme';

import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';

export interface ScreenHeaderProps {
  kind: 'tab' | 'back' | 'close';
  title?: string;
  subtitle?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces going back in the navigator. */
  onBack?: () => void;
}

export function ScreenHeader({
  kind,
  title,
  subtitle,
  actions,
  onBack,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const isTab = kind === 'tab';
  const isNarrow = useIsNarrow();

  return (
    <Row gap={spacing.small} style={styles.header}>
      {!isTab && (
        <View style={styles.backButton}>
          <IconButton
            isPlain
            icon={kind === 'back' ? 'arrow-left' : 'x'}
            label={t(`common.${kind}`)}
            onPress={onBack ?? (() => navigation?.goBack())}
          />
        </View>
      )}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            preset={isTab ? 'title' : 'heading'}
            isCentered={!isTab}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
            style={isTab && isNarrow && styles.narrowTitle}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text
            preset={isTab ? 'label' : 'caption'}
            color={isTab ? 'primary' : undefined}
            isCentered={!isTab}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row gap={spacing.tiny} justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

// Negative margins align the icons, not their touch targets, with the screen's padding.
const styles = StyleSheet.create({
  header: { minHeight: 60, paddingVertical: spacing.small },
  backButton: { marginStart: -10, marginEnd: 8 },
  titles: { flex: 1 },
  narrowTitle: { fontSize: 20, lineHeight: 28 },
  actions: { minWidth: sizes.touchTarget, marginEnd: -2 },
});
