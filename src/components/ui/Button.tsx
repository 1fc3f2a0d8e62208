import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'border border-border', tone: 'default' },
  inverse: { className: 'bg-inverse', tone: 'onInverse' },
  danger: { className: 'bg-danger', tone: 'onInverse' },
  ghost: { className: '', tone: 'default' },
  link: { className: 'px-0', tone: 'accent' },
} as const satisfies Record<string, { className: string; tone: Tone }>;

const SIZES = {
  large: {
    className: 'min-h-12 rounded-xl px-5 py-2',
    textVariant: 'body',
    iconSize: 20,
    hitSlop: 0,
  },
  small: {
    className: 'min-h-9 rounded-[10px] px-3.5 py-1',
    textVariant: 'label',
    iconSize: 16,
    hitSlop: 6,
  },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Overrides the variant's text color, as in a destructive ghost button. */
  tone?: Tone;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  tone = VARIANTS[variant].tone,
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
  testID,
}: ButtonProps): ReactElement {
  const { textVariant, iconSize, hitSlop } = SIZES[size];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={hitSlop}
      onPress={() => void onPress()}
      testID={testID}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2',
        SIZES[size].className,
        VARIANTS[variant].className,
        disabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner tone={tone} />}
      {icon && !isLoading && <Icon name={icon} size={iconSize} tone={tone} />}
      <Text
        variant={textVariant}
        weight={variant === 'link' ? 'medium' : 'semibold'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} tone={tone} />}
    </Touchable>
  );
}
