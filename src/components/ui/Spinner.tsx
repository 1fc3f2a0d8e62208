import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TONE_TOKENS, useTheme, type Tone } from '../../theme';

interface SpinnerProps {
  tone?: Tone;
  size?: 'small' | 'large';
  className?: string;
}

export function Spinner({ tone = 'muted', size = 'small', className }: SpinnerProps): ReactElement {
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors[TONE_TOKENS[tone]]}
      size={size}
      className={className}
    />
  );
}
