import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Visit } from '../../api/generated';
import { useCompleteVisits } from '../../hooks/booking/useVisitMutations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getFirstName } from '../../utils/getFirstName';
import { triggerHaptic } from '../../utils/haptics';
import { VisitList } from '../booking/VisitList';
import { VisitListSheet } from '../booking/VisitListSheet';
import { Button, Card, Icon, showErrorToast, showToast, Text, Touchable } from '../ui';

/** Ended visits that are neither completed nor no-shows. */
export function UnmarkedVisitsCard({ visits }: { visits: Visit[] }): ReactElement {
  const { t } = useTranslation('today');
  const isOnline = useIsOnline();
  const mutation = useCompleteVisits();
  const [isReviewing, setIsReviewing] = useState(false);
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
      <Card variant="success" className="flex-row items-center gap-2 py-0 pr-3">
        <Touchable onPress={() => setIsReviewing(true)} className="flex-1 py-3">
          <View className="flex-row items-center gap-0.5">
            <Text variant="label" className="shrink">
              {title}
            </Text>
            <Icon name="chevron-forward" size={14} tone="muted" />
          </View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {visits.map(({ customer }) => getFirstName(customer.name)).join(', ')}
          </Text>
        </Touchable>
        <Button variant="inverse" size="small" className="max-w-[50%]" {...completeButtonProps} />
      </Card>
      <VisitListSheet
        isOpen={isReviewing}
        onClose={() => setIsReviewing(false)}
        title={title}
        description={t('unmarked.description')}
        footer={<Button {...completeButtonProps} />}
      >
        {(openVisit) => (
          <VisitList
            visits={visits}
            getTitle={({ customer }) => customer.name}
            onSelect={openVisit}
          />
        )}
      </VisitListSheet>
    </>
  );
}
