import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  className?: string;
}

export function OptionCard({
  title,
  subtitle,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  disabled = false,
  className,
}: OptionCardProps): ReactElement {
  return (
    <Touchable
      accessibilityRole={role}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={mergeClassNames(
        'flex-row items-center gap-3 rounded-xl bg-elevated',
        isSelected
          ? 'border-2 border-accent px-[15px] py-3'
          : 'border border-border px-4 py-[13px]',
        disabled && 'opacity-60',
        className,
      )}
    >
      {icon && <IconTile icon={icon} variant={isSelected ? 'accent' : 'neutral'} />}
      <View className="flex-1">
        <Text variant="bodyStrong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <View
        className={mergeClassNames(
          'h-5 w-5 items-center justify-center',
          role === 'radio' ? 'rounded-full' : 'rounded-md',
          isSelected ? 'bg-accent' : 'border border-control',
        )}
      >
        {isSelected && <Icon name="checkmark" size={14} tone="onAccent" />}
      </View>
    </Touchable>
  );
}
