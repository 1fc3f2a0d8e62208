import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useVisit } from '../../hooks/booking/useVisits';
import { Card, Icon, IconTile, SkeletonList, Text } from '../ui';
import { VisitDetailsSheet } from './VisitDetailsSheet';

const CARD_CLASS_NAME = 'flex-row items-center gap-3 px-3 py-2.5';

/** The current state of the visit that a message announces. */
export function VisitCard({ visitId }: { visitId: string }): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDateTime } = useBusinessFormatters();
  // An id and not a flag, because the thread's list reuses this component for other messages.
  const [openVisitId, setOpenVisitId] = useState<string | null>(null);
  const { data: visit, isFetching, refetch } = useVisit(visitId);

  if (!visit && isFetching) return <SkeletonList rowCount={1} className="p-0" />;
  if (!visit) {
    return (
      <Card onPress={() => void refetch()} className={CARD_CLASS_NAME}>
        <IconTile icon="calendar" />
        <Text variant="secondary" tone="muted" className="flex-1">
          {t('visit.loadFailed')}
        </Text>
      </Card>
    );
  }

  const isCancelled = visit.status === 'cancelled';
  const stateText =
    visit.status === 'booked' ? t(`bookedBy.${visit.bookedBy}`) : t(`status.${visit.status}`);

  return (
    <>
      <Card testID="visit-card" onPress={() => setOpenVisitId(visitId)} className={CARD_CLASS_NAME}>
        <IconTile icon="calendar" variant={isCancelled ? 'neutral' : 'success'} />
        <View className="flex-1">
          <Text
            variant="label"
            numberOfLines={2}
            className={isCancelled ? 'line-through' : undefined}
          >
            {t('visit.title', { service: visit.serviceName, specialist: visit.specialistName })}
          </Text>
          <Text variant="caption" tone="muted">
            {`${formatDateTime(visit.startsAt)} · ${stateText}`}
          </Text>
        </View>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Card>
      {openVisitId === visitId && (
        <VisitDetailsSheet visit={visit} onClose={() => setOpenVisitId(null)} />
      )}
    </>
  );
}
