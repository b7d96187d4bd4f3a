import type { Plugin } from 'vite';

import {
  brandGradient,
  cardShadow,
  colors,
  fontSizes,
  getTone,
  radii,
  sizes,
  spacing,
  type ColorScheme,
} from '../../common/design-tokens.ts';
import { pageTones } from '../src/theme/tones.ts';

const moduleId = 'virtual:design-tokens.css';
const rootFontSize = 16;

/** Serves the shared design tokens as CSS custom properties, such as `--color-text-secondary`. */
export function createDesignTokensPlugin(): Plugin {
  return {
    name: 'design-tokens',
    resolveId: (id) => (id === moduleId ? `\0${moduleId}` : null),
    load: (id) => (id === `\0${moduleId}` ? formatStylesheet() : null),
  };
}

function formatStylesheet(): string {
  const properties = [
    formatProperties('brand', brandGradient),
    formatProperties('shadow', { card: cardShadow }),
    formatProperties('font', fontSizes, (size) => `${Number(size) / rootFontSize}rem`),
    formatProperties('space', spacing, formatPixels),
    formatProperties('radius', radii, formatPixels),
    formatProperties('size', sizes, formatPixels),
  ];
  return `:root { ${properties.join('')} }
    ${formatColorRules('light')}
    @media (prefers-color-scheme: dark) { ${formatColorRules('dark')} }`;
}

function formatColorRules(colorScheme: ColorScheme): string {
  const toneRules = pageTones.map(
    (tone) => `[data-tone=${tone}] { ${formatProperties('tone', getTone(tone, colorScheme))} }`,
  );
  return `:root { ${formatProperties('color', colors[colorScheme])} } ${toneRules.join('')}`;
}

function formatProperties(
  prefix: string,
  tokens: object,
  formatValue: (value: unknown) => string = String,
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${toKebabCase(name)}: ${formatValue(value)};`)
    .join('');
}

function formatPixels(length: unknown): string {
  return `${length}px`;
}

function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, '-$&').toLowerCase();
}
