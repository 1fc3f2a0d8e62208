import palette from './palette.json';

export type ColorScheme = 'light' | 'dark';
export type ThemeColors = typeof palette.light & typeof palette.fixed;
export type ColorToken = keyof ThemeColors;

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  light: { ...palette.light, ...palette.fixed },
  dark: { ...palette.dark, ...palette.fixed },
};

export const AVATAR_COLORS = palette.avatars;

/** Foreground colors that text and icons accept, mapped to their color tokens. */
export const TONE_TOKENS = {
  default: 'text',
  muted: 'textMuted',
  accent: 'accentText',
  brand: 'accent',
  success: 'success',
  danger: 'danger',
  onAccent: 'onAccent',
  onInverse: 'onInverse',
  white: 'white',
} as const satisfies Record<string, ColorToken>;

export type Tone = keyof typeof TONE_TOKENS;
