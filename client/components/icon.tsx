import Feather from '@expo/vector-icons/Feather';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, useTheme, type ColorName, type ToneName } from '@/theme';

export type IconName = keyof typeof Feather.glyphMap;

const directionalIconPattern = /-(left|right)\b|^(log-in|log-out|list|delete)$/;

interface IconProps {
  /** Name a directional icon for left-to-right layout; it is mirrored in Hebrew. */
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: ToneName;
}

export function Icon({ name, size = 20, color = 'text', tone }: IconProps): ReactNode {
  const theme = useTheme();
  const isMirrored = theme.direction === 'rtl' && directionalIconPattern.test(name);

  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={tone ? theme.getTone(tone).text : theme.colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

export function Circle({
  size,
  backgroundColor,
  children,
}: PropsWithChildren<{ size: number; backgroundColor?: string }>): ReactNode {
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconCircleProps {
  name: IconName;
  /** `primary` is the solid brand color. */
  tone?: ToneName | 'primary';
  size?: number;
}

export function IconCircle({
  name,
  tone = 'neutral',
  size = sizes.iconCircle,
}: IconCircleProps): ReactNode {
  const theme = useTheme();
  const isPrimary = tone === 'primary';

  return (
    <Circle
      size={size}
      backgroundColor={isPrimary ? theme.colors.primary : theme.getTone(tone).background}
    >
      <Icon name={name} size={size / 2} color="onPrimary" tone={isPrimary ? undefined : tone} />
    </Circle>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
