import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, type FontWeight, type Tone } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';

const VARIANT_CLASSES = {
  display: 'font-semibold text-3xl tracking-[-0.4px]',
  heading: 'font-semibold text-2xl',
  subheading: 'font-semibold text-xl',
  title: 'font-semibold text-lg',
  bodyStrong: 'font-medium text-base',
  body: 'font-light text-base',
  bubble: 'font-light text-md',
  label: 'font-medium text-sm',
  secondary: 'font-light text-sm',
  caption: 'font-normal text-xs',
  micro: 'font-normal text-2xs',
};

const WEIGHT_CLASSES: Record<FontWeight, string> = {
  light: 'font-light',
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const TONE_CLASSES: Record<Tone, string> = {
  default: 'text-text',
  muted: 'text-textMuted',
  accent: 'text-accentText',
  brand: 'text-accent',
  success: 'text-success',
  danger: 'text-danger',
  onAccent: 'text-onAccent',
  onInverse: 'text-onInverse',
  white: 'text-white',
};

type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  /** `inherit` keeps the font and color of the enclosing Text. */
  variant?: TextVariant | 'inherit';
  tone?: Tone;
  weight?: FontWeight;
}

export function Text({
  variant = 'body',
  tone,
  weight,
  className,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClassNames(
        variant !== 'inherit' && [VARIANT_CLASSES[variant], TONE_CLASSES.default],
        tone && TONE_CLASSES[tone],
        weight && WEIGHT_CLASSES[weight],
        className,
      )}
      {...textProps}
    />
  );
}
