import type { ReactElement } from 'react';

import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import type { Formatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../ui';

const DAYS_PER_WEEK = 7;

function formatUpcomingDay(
  { getDayOffset, formatRelativeDay, formatDate }: Formatters,
  startsAt: string,
  now: Date,
): string {
  const dayOffset = getDayOffset(startsAt, now);
  if (dayOffset <= 1) return formatRelativeDay(startsAt, now);
  return formatDate(startsAt, dayOffset < DAYS_PER_WEEK ? 'weekdayShort' : 'short');
}

/** Shows a visit's start in the business's time zone. */
export function NextVisitBadge({ startsAt }: { startsAt: string }): ReactElement {
  const formatters = useBusinessFormatters();
  const now = useNow();
  return (
    <Badge
      variant="success"
      icon="calendar"
      label={`${formatUpcomingDay(formatters, startsAt, now)} · ${formatters.formatTime(startsAt)}`}
    />
  );
}
