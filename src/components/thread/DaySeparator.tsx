import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui';

export function DaySeparator({ date }: { date: string }): ReactElement {
  const { formatRelativeDay } = useFormatters();
  const now = useNow();
  return (
    <Text variant="caption" weight="medium" tone="muted" className="pb-3 pt-4 text-center">
      {formatRelativeDay(date, now)}
    </Text>
  );
}
