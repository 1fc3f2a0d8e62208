import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../../api/generated';
import { usePeriodVisits } from '../../../hooks/booking/useVisits';
import type { Period } from '../../../utils/calendarDates';
import { isVisitActive } from '../../../utils/visitRules';
import { Notice, QueryContent, Skeleton, SkeletonGroup } from '../../ui';
import { VisitDetailsSheet } from '../VisitDetailsSheet';
import { VisitList } from '../VisitList';

/** The visits that a blocked period would overlap. */
export function AffectedVisits({
  period,
  specialistId,
}: {
  period: Period;
  specialistId: string | null;
}): ReactElement {
  const { t } = useTranslation('booking');
  const query = usePeriodVisits(period, specialistId ?? undefined);
  const [selectedVisit, setSelectedVisit] = useState<Visit | null>(null);

  function renderVisits(visits: Visit[]): ReactElement {
    if (visits.length === 0) {
      return (
        <Notice
          isAnnounced
          variant="success"
          icon="checkmark-circle-outline"
          title={t('timeOff.noVisits')}
        />
      );
    }
    return (
      <View className="gap-3.5">
        <Notice
          isAnnounced
          icon="alert-circle-outline"
          title={t('timeOff.affected', { count: visits.length })}
          message={t('timeOff.affectedMessage')}
        />
        <VisitList
          visits={visits}
          getTitle={({ customer }) => customer.name}
          onSelect={setSelectedVisit}
        />
      </View>
    );
  }

  const skeleton = (
    <SkeletonGroup>
      <Skeleton className="h-12 rounded-xl" />
    </SkeletonGroup>
  );
  return (
    <>
      <QueryContent query={query} isCompact skeleton={skeleton}>
        {(visits) => renderVisits(visits.filter(isVisitActive))}
      </QueryContent>
      {selectedVisit && (
        <VisitDetailsSheet visit={selectedVisit} onClose={() => setSelectedVisit(null)} />
      )}
    </>
  );
}
