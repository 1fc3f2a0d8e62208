import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { UndeliverableReminderStrip } from '../booking/UndeliverableReminder';
import { VisitStatusBadge } from '../booking/VisitStatusBadge';
import { Avatar, Card, Text, Touchable } from '../ui';
import { AgendaRow } from './AgendaRow';

export function AgendaVisit({
  visit,
  onPress,
}: {
  visit: Visit;
  onPress: () => void;
}): ReactElement {
  const isCancelled = visit.status === 'cancelled';
  return (
    <AgendaRow startsAt={visit.startsAt}>
      <Card className="overflow-hidden p-0">
        <Touchable
          testID="agenda-visit"
          onPress={onPress}
          className="min-h-14 flex-row items-center gap-2.5 px-3 py-2"
        >
          <Avatar name={visit.customer.name} size={36} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1.5 gap-y-1">
            <View className="shrink grow basis-28">
              <Text
                variant="bubble"
                weight="medium"
                tone={isCancelled ? 'muted' : 'default'}
                numberOfLines={1}
                className={isCancelled ? 'line-through' : undefined}
              >
                {visit.customer.name}
              </Text>
              <Text variant="caption" tone="muted" numberOfLines={2}>
                {`${visit.serviceName} · ${visit.specialistName}`}
              </Text>
            </View>
            <VisitStatusBadge status={visit.status} />
          </View>
        </Touchable>
        {visit.isReminderUndeliverable && <UndeliverableReminderStrip visit={visit} />}
      </Card>
    </AgendaRow>
  );
}
