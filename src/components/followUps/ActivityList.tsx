import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FollowUpJob, FollowUpState } from '../../api/generated';
import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { useFollowUpJobs } from '../../hooks/followUps/useFollowUpJobs';
import { FlashListCell } from '../lists/FlashListCell';
import { ListErrorBoundary } from '../lists/ListErrorBoundary';
import {
  Chip,
  ChipRow,
  EmptyState,
  Icon,
  IconTile,
  QueryContent,
  SkeletonList,
  Spinner,
  Text,
  Touchable,
} from '../ui';
import { TRIGGER_ICONS } from './triggers';

const STATES: FollowUpState[] = ['scheduled', 'sent', 'failed', 'cancelled'];

const STATE_STYLES = {
  scheduled: { tint: 'accent', emptyIcon: 'time' },
  sent: { tint: 'success', emptyIcon: 'paper-plane' },
  failed: { tint: 'danger', emptyIcon: 'checkmark-done' },
  cancelled: { tint: 'neutral', emptyIcon: 'remove-circle' },
} as const;

function JobRow({ job }: { job: FollowUpJob }): ReactElement {
  const { t } = useTranslation('followUps');
  const navigation = useNavigation();
  const { formatRelativeDay, formatTime } = useBusinessFormatters();

  function openCustomer(): void {
    if (job.chatId === null) {
      navigation.navigate('CustomerProfile', { customerId: job.customer.id });
    } else {
      navigation.navigate('ChatThread', { chatId: job.chatId });
    }
  }

  return (
    <Touchable
      onPress={openCustomer}
      testID="follow-up-job"
      className="flex-row items-center gap-3 px-4 py-2.5"
    >
      <IconTile
        icon={TRIGGER_ICONS[job.trigger]}
        variant={STATE_STYLES[job.state].tint}
        size={44}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={1}>
          {job.customer.name}
        </Text>
        <Text variant="caption" tone="muted">
          {t(`triggers.${job.trigger}.name`)} · {formatRelativeDay(job.dueAt)},{' '}
          {formatTime(job.dueAt)}
        </Text>
        {job.reason !== null && (
          <Text variant="secondary" tone={job.state === 'failed' ? 'danger' : 'default'}>
            {t(`reasons.${job.reason}`)}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Touchable>
  );
}

interface ActivityListProps {
  onOpenRules: () => void;
}

function JobList({
  state,
  onOpenRules,
}: ActivityListProps & { state: FollowUpState }): ReactElement {
  const { t } = useTranslation('followUps');
  const jobsQuery = useFollowUpJobs(state);

  function loadNextPage(): void {
    if (jobsQuery.hasNextPage && !jobsQuery.isFetchingNextPage) {
      void jobsQuery.fetchNextPage();
    }
  }

  if (jobsQuery.data?.length === 0) {
    return (
      <EmptyState
        icon={STATE_STYLES[state].emptyIcon}
        title={t(`states.${state}.emptyTitle`)}
        message={t(`states.${state}.emptyMessage`)}
        action={state === 'scheduled' ? { label: t('openRules'), onPress: onOpenRules } : undefined}
      />
    );
  }
  return (
    <QueryContent
      query={jobsQuery}
      skeleton={<SkeletonList variant="tileRow" className="py-1.5" />}
    >
      {(jobs) => (
        <ListErrorBoundary>
          <FlashList
            data={jobs}
            keyExtractor={(job) => job.id}
            renderItem={({ item }) => <JobRow job={item} />}
            CellRendererComponent={FlashListCell}
            onEndReached={loadNextPage}
            maintainVisibleContentPosition={{ disabled: true }}
            ListFooterComponent={jobsQuery.isFetchingNextPage ? <Spinner className="py-4" /> : null}
          />
        </ListErrorBoundary>
      )}
    </QueryContent>
  );
}

export function ActivityList({ onOpenRules }: ActivityListProps): ReactElement {
  const { t } = useTranslation('followUps');
  const [selectedState, setSelectedState] = useState<FollowUpState>('scheduled');

  return (
    <>
      <View className="px-4 py-2">
        <ChipRow>
          {STATES.map((state) => (
            <Chip
              key={state}
              role="radio"
              label={t(`states.${state}.name`)}
              isSelected={state === selectedState}
              onPress={() => setSelectedState(state)}
            />
          ))}
        </ChipRow>
      </View>
      <JobList key={selectedState} state={selectedState} onOpenRules={onOpenRules} />
    </>
  );
}
