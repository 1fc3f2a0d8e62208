import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: '', tone: 'default', iconSize: 24 },
  surface: { className: 'bg-surface', tone: 'default', iconSize: 20 },
  inverse: { className: 'bg-inverse', tone: 'onInverse', iconSize: 20 },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  iconSize?: number;
  isLoading?: boolean;
  disabled?: boolean;
  className?: string;
  testID?: string;
}

/** A 44-point touch target around an icon, or around a 36-point filled circle. */
export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  tone = VARIANTS[variant].tone,
  iconSize = VARIANTS[variant].iconSize,
  isLoading = false,
  disabled = false,
  className,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => void onPress()}
      className={mergeClassNames(
        'h-11 w-11 items-center justify-center',
        disabled && 'opacity-40',
        className,
      )}
      {...touchableProps}
    >
      <View
        className={mergeClassNames(
          'h-9 w-9 items-center justify-center rounded-full',
          VARIANTS[variant].className,
        )}
      >
        {isLoading ? <Spinner tone={tone} /> : <Icon name={icon} size={iconSize} tone={tone} />}
      </View>
    </Touchable>
  );
}
