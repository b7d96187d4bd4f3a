export type ColorScheme = 'light' | 'dark';

export interface Colors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  /** Secondary text on `surfaceMuted`, where `textSecondary` misses AA contrast. */
  textOnMuted: string;
  primary: string;
  onPrimary: string;
  /** For graphics only: it misses AA contrast as text. */
  accent: string;
  primaryTint: string;
  primaryBorder: string;
  backdrop: string;
}

export const colors: Record<ColorScheme, Colors> = {
  light: {
    background: '#F9FAFB',
    surface: '#FFFFFF',
    surfaceMuted: '#F3F4F6',
    border: '#E5E7EB',
    text: '#1F2937',
    textSecondary: '#6B7280',
    textOnMuted: '#4B5563',
    primary: '#047857',
    onPrimary: '#FFFFFF',
    accent: '#059669',
    primaryTint: '#F0FDF4',
    primaryBorder: '#BBF7D0',
    backdrop: '#11182773',
  },
  dark: {
    background: '#111827',
    surface: '#1F2937',
    surfaceMuted: '#374151',
    border: '#374151',
    text: '#F9FAFB',
    textSecondary: '#9CA3AF',
    textOnMuted: '#D1D5DB',
    primary: '#34D399',
    onPrimary: '#022C22',
    accent: '#10B981',
    primaryTint: '#064E3B',
    primaryBorder: '#047857',
    backdrop: '#000000A6',
  },
};

/** A background with the text color that is legible on it, and an accent for graphics. */
export interface Tone {
  background: string;
  accent: string;
  text: string;
}

export const staffColors = [
  'violet',
  'blue',
  'rose',
  'teal',
  'orange',
  'indigo',
  'lime',
  'cyan',
] as const;

export type ToneName = 'neutral' | 'success' | 'warning' | 'danger' | (typeof staffColors)[number];

const lightTones: Record<ToneName, Tone> = {
  neutral: { background: '#F3F4F6', accent: '#9CA3AF', text: '#374151' },
  success: { background: '#DCFCE7', accent: '#059669', text: '#065F46' },
  warning: { background: '#FEF3C7', accent: '#F59E0B', text: '#92400E' },
  danger: { background: '#FEE2E2', accent: '#EF4444', text: '#991B1B' },
  violet: { background: '#EDE9FE', accent: '#8B5CF6', text: '#5B21B6' },
  blue: { background: '#DBEAFE', accent: '#3B82F6', text: '#1E40AF' },
  rose: { background: '#FCE7F3', accent: '#EC4899', text: '#9D174D' },
  teal: { background: '#CCFBF1', accent: '#14B8A6', text: '#115E59' },
  orange: { background: '#FFEDD5', accent: '#F97316', text: '#9A3412' },
  indigo: { background: '#E0E7FF', accent: '#6366F1', text: '#3730A3' },
  lime: { background: '#ECFCCB', accent: '#65A30D', text: '#3F6212' },
  cyan: { background: '#CFFAFE', accent: '#06B6D4', text: '#155E75' },
};

/** Returns the tone for a color scheme. The dark scheme swaps background and text. */
export function getTone(name: ToneName, colorScheme: ColorScheme): Tone {
  const tone = lightTones[name];
  return colorScheme === 'light'
    ? tone
    : { background: tone.text, accent: tone.accent, text: tone.background };
}

/** The gradient behind the brand mark and the booking page's header, in both color schemes. */
export const brandGradient = { start: '#064E3B', end: '#047857', text: '#FFFFFF' } as const;

export const fontSizes = { title: 24, heading: 18, control: 16, body: 14, caption: 12 } as const;

export const spacing = { screen: 20, card: 16, gap: 12, small: 8, tiny: 4 } as const;

export const radii = { card: 12, chip: 8, sheet: 20, pill: 999 } as const;

export const sizes = { touchTarget: 44, iconCircle: 40, control: 52 } as const;

export const cardShadow = '0 1px 3px rgba(17, 24, 39, 0.08)';
