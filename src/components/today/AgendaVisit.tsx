import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { startCall } from '../booking/startCall';
import { VisitStatusBadge } from '../booking/VisitStatusBadge';
import { Avatar, Button, Card, Icon, Text, Touchable } from '../ui';
import { AgendaRow } from './AgendaRow';

function UndeliverableReminder({
  customer: { name, phone },
}: Pick<Visit, 'customer'>): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <View className="min-h-9 flex-row items-center gap-2 bg-accentSurface px-3">
      <Icon name="notifications-off-outline" size={15} tone="accent" />
      <Text variant="caption" tone="accent" className="flex-1 py-1.5">
        {t('visit.noReminder')}
      </Text>
      {phone !== null && (
        <Button
          variant="link"
          size="small"
          icon="call"
          label={t('visit.call')}
          accessibilityLabel={t('visit.callCustomer', { name })}
          onPress={() => startCall(phone)}
          className="min-h-11"
        />
      )}
    </View>
  );
}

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
        {visit.isReminderUndeliverable && <UndeliverableReminder customer={visit.customer} />}
      </Card>
    </AgendaRow>
  );
}
