import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ToneName } from '@/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const theme = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: theme.getTone(tone).background }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text
        preset="caption"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny,
    borderRadius: radii.pill,
  },
});
