import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useBusinessFormatters, useCurrentDate } from '../../hooks/booking/useBusinessTime';
import { Text, Touchable } from '../ui';
import { VisitStatusBadge } from './VisitStatusBadge';

interface VisitRowProps {
  visit: Visit;
  /** The service in a list of one customer's visits, and the customer otherwise. */
  title: string;
  onPress: () => void;
}

export function VisitRow({ visit, title, onPress }: VisitRowProps): ReactElement {
  const { formatDate, formatTime, toCalendarDate } = useBusinessFormatters();
  const year = toCalendarDate(visit.startsAt).slice(0, 4);
  const isCurrentYear = useCurrentDate().startsWith(year);
  const details = `${formatDate(visit.startsAt, 'weekdayShort')} ${formatTime(visit.startsAt)} · ${visit.specialistName}`;

  return (
    <Touchable onPress={onPress} testID="visit-row" className="flex-row items-center gap-3">
      <View className="min-h-12 min-w-12 items-center justify-center rounded-xl bg-surface px-1">
        <Text variant="micro" tone="muted">
          {formatDate(visit.startsAt, 'monthShort')}
        </Text>
        <Text variant="title" className="leading-[22px]">
          {formatDate(visit.startsAt, 'day')}
        </Text>
      </View>
      <View className="flex-1">
        <Text
          variant="bubble"
          weight="medium"
          numberOfLines={1}
          className={visit.status === 'cancelled' ? 'line-through' : undefined}
        >
          {title}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={2}>
          {isCurrentYear ? details : `${year} · ${details}`}
        </Text>
      </View>
      <VisitStatusBadge status={visit.status} />
    </Touchable>
  );
}
