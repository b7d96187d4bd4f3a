import type { ReactNode } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontSizes, useTheme, type ColorName, type FontWeight, type ToneName } from '@/theme';

interface Preset {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  color?: ColorName;
}

const presets = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: fontSizes.title, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: fontSizes.heading, lineHeight: 24, weight: 'semibold' },
  subheading: { fontSize: fontSizes.control, lineHeight: 22, weight: 'semibold' },
  control: { fontSize: fontSizes.control, lineHeight: 22, weight: 'regular' },
  label: { fontSize: fontSizes.body, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: fontSizes.body, lineHeight: 20, weight: 'regular' },
  caption: {
    fontSize: fontSizes.caption,
    lineHeight: 16,
    weight: 'regular',
    color: 'textSecondary',
  },
} satisfies Record<string, Preset>;

// Aligns to the layout's start whatever script the text begins with. That is Android's default,
// while iOS mirrors only an explicit alignment.
const startAlignment = Platform.OS === 'ios' ? 'left' : undefined;

export interface TextProps extends NativeTextProps {
  preset?: keyof typeof presets;
  weight?: FontWeight;
  color?: ColorName;
  /** Uses the tone's text color instead of `color`. */
  tone?: ToneName;
  isCentered?: boolean;
}

export function Text({
  preset = 'body',
  weight,
  color,
  tone,
  isCentered,
  style,
  ...props
}: TextProps): ReactNode {
  const theme = useTheme();
  const defaults: Preset = presets[preset];

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        {
          fontSize: defaults.fontSize,
          lineHeight: defaults.lineHeight,
          fontFamily: theme.fonts[weight ?? defaults.weight],
          color: tone ? theme.getTone(tone).text : theme.colors[color ?? defaults.color ?? 'text'],
          writingDirection: theme.direction,
          textAlign: isCentered ? 'center' : startAlignment,
        },
        style,
      ]}
    />
  );
}
