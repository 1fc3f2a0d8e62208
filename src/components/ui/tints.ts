import type { Tone } from '../../theme';

/** Tinted backgrounds, each with the foreground tone that has a contrast of 4.5:1 on it. */
export const TINTS = {
  neutral: { className: 'bg-surface', tone: 'muted' },
  accent: { className: 'bg-accentSurface', tone: 'accent' },
  success: { className: 'bg-successSurface', tone: 'success' },
  danger: { className: 'bg-dangerSurface', tone: 'danger' },
} as const satisfies Record<string, { className: string; tone: Tone }>;

export type Tint = keyof typeof TINTS;
