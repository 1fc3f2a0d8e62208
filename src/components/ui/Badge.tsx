import type { ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINTS } from './tints';

const VARIANTS = {
  ...TINTS,
  outline: { className: 'border border-border', tone: 'default' },
} as const;

export type BadgeVariant = keyof typeof VARIANTS;

interface BadgeProps {
  label: string;
  variant?: BadgeVariant;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, variant = 'neutral', icon, className }: BadgeProps): ReactElement {
  const { tone } = VARIANTS[variant];
  return (
    <View className={mergeClassNames('max-w-full flex-row', className)}>
      <View
        className={mergeClassNames(
          'min-h-[22px] shrink flex-row items-center gap-1 rounded-full px-2',
          VARIANTS[variant].className,
        )}
      >
        {icon && <Icon name={icon} size={12} tone={tone} />}
        <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

const MAX_DISPLAYED_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

interface CountBadgeProps {
  count: number;
  className?: string;
}

/** The orange unread count. Renders nothing for 0. */
export function CountBadge({ count, className }: CountBadgeProps): ReactElement | null {
  if (count === 0) return null;
  return (
    <View
      className={mergeClassNames(
        'min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-accent px-1.5',
        className,
      )}
    >
      <Text variant="caption" weight="semibold" tone="onAccent">
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}
