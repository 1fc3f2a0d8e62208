import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../../theme';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  /** Drawn beside the title, which leaves the subtitle the row's full width. */
  badge?: ReactNode;
  subtitle?: string;
  /** Truncates the title and the subtitle, for text that cannot wrap, such as an email. */
  numberOfLines?: number;
  icon?: IconName;
  /** Drawn before the title, such as an Avatar or an IconTile. */
  leading?: ReactNode;
  /** Muted text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Makes the row a radio button, with a check mark when true. */
  isSelected?: boolean;
  tone?: Tone;
  onPress?: () => unknown;
  disabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

/** A row without horizontal padding, for a ListGroup, a Sheet or a Card. */
export function ListRow({
  title,
  badge,
  subtitle,
  numberOfLines,
  icon,
  leading,
  value,
  trailing,
  hasChevron = false,
  isSelected,
  tone,
  onPress,
  disabled = false,
  className,
  ...viewProps
}: ListRowProps): ReactElement {
  const rowClassName = mergeClassNames(
    'min-h-14 flex-row items-center gap-3 py-2.5',
    disabled && 'opacity-40',
    className,
  );
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'muted'} />}
      {leading}
      <View className="shrink grow gap-0.5">
        <View className="flex-row items-center justify-between gap-2">
          <Text
            weight="normal"
            tone={tone}
            numberOfLines={numberOfLines ?? 2}
            className="min-w-0 shrink"
          >
            {title}
          </Text>
          {badge}
        </View>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="secondary"
          tone="muted"
          numberOfLines={2}
          className="max-w-[50%] shrink-0 text-right"
        >
          {value}
        </Text>
      )}
      {trailing}
      {isSelected && <Icon name="checkmark" tone="accent" />}
      {hasChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </>
  );

  if (!onPress) {
    return (
      <View className={rowClassName} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityRole={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => void onPress()}
      className={rowClassName}
      {...viewProps}
    >
      {content}
    </Touchable>
  );
}
