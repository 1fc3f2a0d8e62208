import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import { TONE_TOKENS, useTheme, type Tone } from '../../theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without a label the icon is decorative and hidden from screen readers. */
  accessibilityLabel?: string;
}

export function Icon({
  name,
  size = 22,
  tone = 'default',
  accessibilityLabel,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Ionicons
      name={name}
      size={size}
      color={colors[TONE_TOKENS[tone]]}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={accessibilityLabel === undefined}
    />
  );
}
