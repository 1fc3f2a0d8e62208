import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { Text } from './Text';

interface PageHeadingProps {
  title: string;
  description?: string;
  /** A 56-point IconTile or ChannelIcon above the title. A short window omits it. */
  tile?: ReactNode;
}

/** The large heading that opens a guide or a single-purpose form. */
export function PageHeading({ title, description, tile }: PageHeadingProps): ReactElement {
  const isCompactHeight = useIsCompactHeight();
  return (
    <View className="gap-1.5">
      {tile !== undefined && !isCompactHeight && <View className="mb-4">{tile}</View>}
      <Text accessibilityRole="header" variant={isCompactHeight ? 'heading' : 'display'}>
        {title}
      </Text>
      {description !== undefined && <Text tone="muted">{description}</Text>}
    </View>
  );
}
