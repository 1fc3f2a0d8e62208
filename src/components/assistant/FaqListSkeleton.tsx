import type { ReactElement } from 'react';

import { Card, Skeleton, SkeletonGroup } from '../ui';

const CARD_COUNT = 3;

export function FaqListSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-2.5 px-4 pt-3">
      <Skeleton className="h-11 rounded-full" />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-2.5">
          <Skeleton className="w-3/5" />
          <Skeleton className="h-3 w-4/5" />
          <Skeleton className="h-3 w-2/5" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
