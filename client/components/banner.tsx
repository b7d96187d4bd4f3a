import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ToneName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Spinner } from './state/spinner';
import { Text } from './text';
import { Touchable } from './touchable';

interface BannerProps {
  tone?: ToneName;
  icon?: IconName;
  /** A bold lead-in on the same line as `message`. */
  title?: string;
  message?: string;
  action?: { label: string; isLoading?: boolean; onPress: () => void };
}

export function Banner({
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle' : 'info',
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const theme = useTheme();
  const isAlert = tone === 'danger' || tone === 'warning';

  return (
    <View style={[styles.banner, { backgroundColor: theme.getTone(tone).background }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
      <View style={styles.content}>
        <Text
          role={isAlert ? 'alert' : undefined}
          aria-live="polite"
          tone={tone}
          style={styles.text}
        >
          {title ? (
            <Text preset="label" tone={tone}>
              {title}
            </Text>
          ) : null}
          {title && message ? ' ' : null}
          {message}
        </Text>
        {action?.isLoading && <Spinner />}
        {action && !action.isLoading && (
          <Touchable hitSlop={spacing.gap} onPress={action.onPress}>
            <Text preset="label" tone={tone} style={styles.action}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.gap,
    borderRadius: radii.card,
  },
  icon: { paddingTop: 1 },
  // The action moves below a text that needs the whole line.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.tiny },
  text: { flexGrow: 1, maxWidth: '100%' },
  action: { textDecorationLine: 'underline' },
});
