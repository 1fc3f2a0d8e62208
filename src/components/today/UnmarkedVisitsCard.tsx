import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useCompleteVisits } from '../../hooks/booking/useVisitMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { triggerHaptic } from '../../utils/haptics';
import { VisitDetailsSheet } from '../booking/VisitDetailsSheet';
import { VisitRow } from '../booking/VisitRow';
import { Button, Card, Sheet, showErrorToast, showToast, Text } from '../ui';

/** Ended visits that are neither completed nor no-shows. */
export function UnmarkedVisitsCard({ visits }: { visits: Visit[] }): ReactElement {
  const { t } = useTranslation('today');
  const isOnline = useIsOnline();
  const mutation = useCompleteVisits();
  const [isReviewing, setIsReviewing] = useState(false);
  const [selectedVisit, setSelectedVisit] = useState<Visit | null>(null);
  const count = visits.length;
  const title = t('unmarked.title', { count });

  async function completeAllVisits(): Promise<void> {
    try {
      await mutation.mutateAsync(visits.map(({ id }) => id));
      setIsReviewing(false);
      triggerHaptic('success');
      showToast(t('unmarked.completed', { count }));
    } catch (error) {
      showErrorToast(error);
    }
  }

  const completeButtonProps = {
    label: t('unmarked.complete', { count }),
    isLoading: mutation.isPending,
    disabled: !isOnline,
    onPress: completeAllVisits,
  };

  return (
    <>
      <Card variant="success" className="gap-2.5">
        <View>
          <Text variant="label">{title}</Text>
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {visits.map(({ customer }) => getFirstName(customer.name)).join(', ')}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <Button variant="inverse" size="small" {...completeButtonProps} />
          <Button
            variant="ghost"
            size="small"
            label={t('unmarked.review')}
            onPress={() => setIsReviewing(true)}
          />
        </View>
      </Card>
      <Sheet
        isOpen={isReviewing && !selectedVisit}
        onClose={() => setIsReviewing(false)}
        title={title}
        description={t('unmarked.description')}
        footer={<Button {...completeButtonProps} />}
      >
        {visits.map((visit) => (
          <VisitRow
            key={visit.id}
            visit={visit}
            title={visit.customer.name}
            onPress={() => setSelectedVisit(visit)}
          />
        ))}
      </Sheet>
      {selectedVisit && (
        <VisitDetailsSheet
          visit={selectedVisit}
          onClose={() => setSelectedVisit(null)}
          onNavigate={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
