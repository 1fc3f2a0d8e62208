import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Statistics } from '../../api/generated';
import { useStatistics } from '../../hooks/today/useStatistics';
import { useIsOwner } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { Button, Card, Icon, Skeleton, SkeletonGroup, Text, Touchable } from '../ui';
import { StatisticsChart } from './StatisticsChart';

function Metric({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View accessible className="flex-1">
      <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function StatisticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="gap-3">
      <View className="flex-row gap-6">
        <Skeleton className="h-12 flex-1" />
        <Skeleton className="h-12 flex-1" />
        <Skeleton className="h-12 flex-1" />
      </View>
      <Skeleton className="h-[84px]" />
      <Skeleton className="w-1/2" />
    </SkeletonGroup>
  );
}

function StatisticsContent({
  days,
  aiVisitCount,
  medianReplyDurationMs,
}: Statistics): ReactElement {
  const { t } = useTranslation('today');
  const { formatNumber } = useFormatters();
  const chatCount = days.reduce((sum, day) => sum + day.aiOnlyChatCount + day.staffChatCount, 0);
  const replyTime =
    medianReplyDurationMs === null
      ? '–'
      : t('statistics.seconds', { seconds: Math.max(1, Math.round(medianReplyDurationMs / 1000)) });

  if (chatCount === 0) {
    return (
      <Text variant="secondary" tone="muted">
        {t('statistics.empty')}
      </Text>
    );
  }
  return (
    <View className="gap-3">
      <View className="flex-row gap-2">
        <Metric
          value={formatNumber(chatCount)}
          label={t('statistics.chats', { count: chatCount })}
        />
        <Metric
          value={formatNumber(aiVisitCount)}
          label={t('statistics.visits', { count: aiVisitCount })}
        />
        <Metric value={replyTime} label={t('statistics.replyTime')} />
      </View>
      <StatisticsChart days={days} />
    </View>
  );
}

/** A failure takes one line, so that it does not push the day's visits off the screen. */
function StatisticsBody(): ReactElement {
  const { t } = useTranslation(['today', 'common']);
  const { data: statistics, isLoading, refetch } = useStatistics();

  if (statistics) return <StatisticsContent {...statistics} />;
  if (isLoading) return <StatisticsSkeleton />;
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="secondary" tone="muted" className="flex-1">
        {t('statistics.loadFailed')}
      </Text>
      <Button variant="link" size="small" label={t('common:actions.retry')} onPress={refetch} />
    </View>
  );
}

export function StatisticsCard(): ReactElement {
  const { t } = useTranslation('today');
  const isOwner = useIsOwner();
  const isCompactHeight = useIsCompactHeight();
  // In a short window the expanded card would push the day's visits below the fold.
  const isExpandedByDefault = isOwner && !isCompactHeight;
  const isExpanded =
    usePreferencesStore((preferences) => preferences.isStatisticsExpanded) ?? isExpandedByDefault;

  return (
    <Card testID="statistics-card" className="py-0">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => updatePreferences({ isStatisticsExpanded: !isExpanded })}
        className="min-h-12 flex-row items-center gap-3"
      >
        <Text variant="label" className="flex-1">
          {t('statistics.title')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} tone="muted" />
      </Touchable>
      {isExpanded && (
        <View className="pb-3.5">
          <StatisticsBody />
        </View>
      )}
    </Card>
  );
}
