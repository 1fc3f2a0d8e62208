import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Touchable } from './Touchable';

const VARIANT_CLASSES = {
  outline: 'border border-border bg-elevated',
  neutral: 'bg-surface',
  accent: 'bg-accentSurface',
  success: 'bg-successSurface',
  danger: 'border border-danger bg-dangerSurface',
};

interface CardProps extends PropsWithChildren {
  variant?: keyof typeof VARIANT_CLASSES;
  onPress?: () => void;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Card({
  variant = 'outline',
  onPress,
  className,
  ...viewProps
}: CardProps): ReactElement {
  const cardClassName = mergeClassNames(
    'rounded-xl px-4 py-3.5',
    VARIANT_CLASSES[variant],
    className,
  );
  if (onPress) return <Touchable onPress={onPress} className={cardClassName} {...viewProps} />;
  return <View className={cardClassName} {...viewProps} />;
}
