import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '../../utils/mergeClassNames';
import { Text } from './Text';

interface SectionLabelProps {
  label: string;
  trailing?: ReactNode;
  className?: string;
}

export function SectionLabel({ label, trailing, className }: SectionLabelProps): ReactElement {
  return (
    <View className={mergeClassNames('flex-row items-center justify-between gap-3', className)}>
      <Text
        accessibilityRole="header"
        variant="caption"
        weight="semibold"
        tone="muted"
        className="shrink uppercase tracking-[1px]"
      >
        {label}
      </Text>
      {trailing}
    </View>
  );
}

/** A SectionLabel above its content. */
export function Section({
  className,
  children,
  ...labelProps
}: PropsWithChildren<SectionLabelProps>): ReactElement {
  return (
    <View className={mergeClassNames('gap-3', className)}>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}
