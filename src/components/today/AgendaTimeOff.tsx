import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimeOff } from '../../api/generated';
import { useTimeOffEntry } from '../../hooks/booking/useTimeOffEntry';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { toInstant } from '../../utils/calendarDates';
import { Card, Icon, Spinner, Text } from '../ui';
import { AgendaRow } from './AgendaRow';

export function AgendaTimeOff({ timeOff, date }: { timeOff: TimeOff; date: string }): ReactElement {
  const { timezone } = useCurrentUser().business;
  const { title, periodText, confirmRemoval, canRemove, isRemoving } = useTimeOffEntry(timeOff);
  const startsDuringDay = timeOff.startsAt > toInstant(date, '00:00', timezone);

  return (
    <AgendaRow startsAt={startsDuringDay ? timeOff.startsAt : null}>
      <Card
        variant="neutral"
        onPress={canRemove ? confirmRemoval : undefined}
        className="min-h-[58px] flex-row items-center gap-2.5 px-[13px] py-2"
      >
        <View className="w-9 items-center">
          {isRemoving ? <Spinner /> : <Icon name="ban-outline" size={20} tone="muted" />}
        </View>
        <View className="flex-1">
          <Text variant="bubble" weight="medium" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {periodText}
          </Text>
        </View>
      </Card>
    </AgendaRow>
  );
}
