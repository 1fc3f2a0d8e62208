import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Card, Text } from '../ui';
import { VisitStatusBadge } from './VisitStatusBadge';

export function VisitSummary({ visit }: { visit: Visit }): ReactElement {
  const { t } = useTranslation('booking');
  const { currency } = useCurrentUser().business;
  const { formatRelativeDay, formatTime, formatMoney } = useBusinessFormatters();

  return (
    <Card className="gap-2.5">
      <View className="gap-0.5">
        <View className="flex-row gap-3">
          <Text variant="bodyStrong" className="flex-1">
            {t('visit.title', { service: visit.serviceName, specialist: visit.specialistName })}
          </Text>
          {visit.price !== null && <Text tone="muted">{formatMoney(visit.price, currency)}</Text>}
        </View>
        <Text variant="secondary" tone="muted">
          {`${formatRelativeDay(visit.startsAt)} · ${formatTime(visit.startsAt)} – ${formatTime(visit.endsAt)}`}
        </Text>
      </View>
      <View className="flex-row items-center gap-2">
        <VisitStatusBadge status={visit.status} />
        <Text
          variant="caption"
          tone={visit.bookedBy === 'ai' ? 'accent' : 'muted'}
          className="flex-1"
        >
          {t(`source.${visit.bookedBy}`)}
        </Text>
      </View>
    </Card>
  );
}
