import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup, Skeleton, SkeletonGroup } from '../ui';

export function PreferencesSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  return (
    <SkeletonGroup>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 py-3">
            <View className="flex-1 gap-2">
              <Skeleton className="w-3/5" />
              <Skeleton className="h-3 w-4/5" />
            </View>
            <Skeleton className="h-7 w-12 rounded-full" />
          </View>
        ))}
      </ListGroup>
    </SkeletonGroup>
  );
}
