import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps {
  label: string;
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
  hint?: string;
  error?: string;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

/** A form field that shows a value and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder = '',
  icon,
  hint,
  error,
  onPress,
  disabled = false,
  className,
}: FieldButtonProps): ReactElement {
  const message = error ?? hint;
  return (
    <View className={mergeClassNames('gap-2', className)}>
      <Text variant="label">{label}</Text>
      <Touchable
        accessibilityLabel={`${label}: ${valueText ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        className={mergeClassNames(
          'min-h-12 flex-row items-center gap-2.5 rounded-xl border border-border bg-elevated px-[15px]',
          error !== undefined && 'border-danger',
          disabled && 'bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={20} tone="muted" />}
        <Text
          tone={valueText === undefined ? 'muted' : 'default'}
          numberOfLines={1}
          className="flex-1"
        >
          {valueText ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={16} tone="muted" />
      </Touchable>
      {message !== undefined && (
        <FieldMessage message={message} tone={error === undefined ? 'muted' : 'danger'} />
      )}
    </View>
  );
}
