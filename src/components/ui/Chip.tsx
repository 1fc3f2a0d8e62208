import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SCREEN_MARGIN } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { formatBadgeCount } from './Badge';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `checkbox` for a filter that toggles, `radio` for one choice of several. */
  role?: 'button' | 'checkbox' | 'radio';
  /** Shown after the label when above 0. */
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
  testID?: string;
}

/** A 34-point pill inside a 44-point touch target. */
export function Chip({
  label,
  isSelected = false,
  role = 'button',
  count = 0,
  icon,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onInverse' : 'default';
  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      className={mergeClassNames('max-w-full py-[5px]', touchableProps.disabled && 'opacity-40')}
      {...touchableProps}
    >
      <View
        className={mergeClassNames(
          'min-h-[34px] flex-row items-center gap-1.5 rounded-full border px-[13px]',
          isSelected ? 'border-inverse bg-inverse' : 'border-border',
        )}
      >
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink text-[13px]">
          {label}
        </Text>
        {count > 0 && (
          <Text variant="label" tone={isSelected ? 'onInverse' : 'danger'} className="text-[13px]">
            {formatBadgeCount(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends PropsWithChildren {
  /** Wraps onto further lines instead of scrolling. */
  wraps?: boolean;
  className?: string;
}

/** Belongs inside the screen margin: the scrolling form extends over it to the screen's edges. */
export function ChipRow({ wraps = false, className, children }: ChipRowProps): ReactElement {
  if (wraps) {
    return (
      <View className={mergeClassNames('flex-row flex-wrap gap-x-2', className)}>{children}</View>
    );
  }
  return (
    <View className={mergeClassNames('-mx-4', className)}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
      >
        {children}
      </ScrollView>
    </View>
  );
}
