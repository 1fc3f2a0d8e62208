import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { mergeClassNames } from '../../utils/mergeClassNames';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  className?: string;
}

/** One placeholder block. `className` gives its size and shape. */
export function Skeleton({ className }: SkeletonProps): ReactElement {
  return <View className={mergeClassNames('h-4 rounded-lg bg-surface', className)} />;
}

/** Pulses the Skeleton blocks inside it, and announces them as one loading indicator. */
export function SkeletonGroup({
  className,
  children,
}: PropsWithChildren<SkeletonProps>): ReactElement {
  const { t } = useTranslation('ui');
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

const LIST_VARIANTS = {
  row: { rowClassName: 'py-1.5', leadingClassName: 'h-[50px] w-[50px] rounded-full' },
  tileRow: { rowClassName: 'gap-3 py-1', leadingClassName: 'h-11 w-11 rounded-xl' },
  card: {
    rowClassName: 'rounded-xl border border-border px-4 py-3.5',
    leadingClassName: 'h-10 w-10 rounded-xl',
  },
};

interface SkeletonListProps extends SkeletonProps {
  /** `row` has a round avatar, `tileRow` a square tile, and `card` a square tile and a border. */
  variant?: keyof typeof LIST_VARIANTS;
  rowCount?: number;
}

export function SkeletonList({
  variant = 'card',
  rowCount = 4,
  className,
}: SkeletonListProps): ReactElement {
  const { rowClassName, leadingClassName } = LIST_VARIANTS[variant];
  return (
    <SkeletonGroup className={mergeClassNames('gap-3 p-4', className)}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className={mergeClassNames('flex-row items-center gap-3.5', rowClassName)}
        >
          <Skeleton className={leadingClassName} />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 === 0 ? 'w-2/5' : 'w-1/2'} />
            <Skeleton className={index % 2 === 0 ? 'h-3 w-4/5' : 'h-3 w-2/3'} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
