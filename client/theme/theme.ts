import {
  colors,
  getTone,
  type Colors,
  type ColorScheme,
  type Tone,
  type ToneName,
} from '@kavua/common/design-tokens';
import type { Language } from '@kavua/common/language';
import { createRequiredContext } from '@/hooks/create-required-context';
import type { Direction } from '@/services/device/locale';

import { fontFamilies, type FontWeight } from './fonts';

export interface Theme {
  colorScheme: ColorScheme;
  /** `danger` is error text on `background` or `surface`. */
  colors: Colors & { danger: string };
  direction: Direction;
  /** The font family of each weight. Android ignores `fontWeight` for a loaded font. */
  fonts: Record<FontWeight, string>;
  getTone: (name: ToneName) => Tone;
}

export type ColorName = keyof Theme['colors'];

export function createTheme(
  colorScheme: ColorScheme,
  language: Language,
  direction: Direction,
): Theme {
  return {
    colorScheme,
    colors: { ...colors[colorScheme], danger: colorScheme === 'light' ? '#B91C1C' : '#FCA5A5' },
    direction,
    fonts: fontFamilies[language],
    getTone: (name) => getTone(name, colorScheme),
  };
}

export const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
