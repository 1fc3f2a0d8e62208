import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../ui';

export function ThreadSkeleton(): ReactElement {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <SkeletonGroup className="gap-4 p-4">
        <Skeleton className="h-10 w-3/5 rounded-[20px]" />
        <Skeleton className="h-20 w-3/4 self-end rounded-[20px]" />
        <Skeleton className="h-10 w-2/5 rounded-[20px]" />
        <Skeleton className="h-14 w-2/3 self-end rounded-[20px]" />
      </SkeletonGroup>
    </View>
  );
}
