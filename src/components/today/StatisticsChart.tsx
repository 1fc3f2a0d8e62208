import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyStatistics } from '../../api/generated';
import { useFormatters } from '../../hooks/useFormatters';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Text, Touchable } from '../ui';

const MAX_BAR_HEIGHT = 60;
const MIN_SEGMENT_HEIGHT = 3;

function LegendItem({
  colorClassName,
  label,
  count,
}: {
  colorClassName: string;
  label: string;
  count?: number;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={mergeClassNames('h-2 w-2 rounded-full', colorClassName)} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {count !== undefined && (
        <Text variant="caption" weight="semibold">
          {count}
        </Text>
      )}
    </View>
  );
}

/** Stacked bars of answered chats. Pressing a bar shows that day's counts in the legend. */
export function StatisticsChart({ days }: { days: DailyStatistics[] }): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useFormatters();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const selectedDay = days.find(({ date }) => date === selectedDate);
  const maxChatCount = Math.max(...days.map((day) => day.aiOnlyChatCount + day.staffChatCount));

  function renderSegment(chatCount: number, className: string): ReactElement | null {
    if (chatCount === 0) return null;
    return (
      <View
        className={className}
        style={{
          height: Math.max(MIN_SEGMENT_HEIGHT, (chatCount / maxChatCount) * MAX_BAR_HEIGHT),
        }}
      />
    );
  }

  return (
    <View className="gap-3">
      <View className="-mx-1 flex-row items-end">
        {days.map(({ date, aiOnlyChatCount, staffChatCount }) => (
          <Touchable
            key={date}
            accessibilityLabel={t('statistics.dayLabel', {
              day: formatDate(date, 'weekday'),
              aiOnlyChatCount,
              staffChatCount,
            })}
            onPress={() => setSelectedDate(date === selectedDate ? null : date)}
            className="flex-1 gap-1 px-1"
          >
            <View
              className={mergeClassNames(
                'gap-0.5',
                selectedDay && date !== selectedDate && 'opacity-40',
              )}
            >
              {renderSegment(staffChatCount, 'rounded-[3px] bg-sage')}
              {renderSegment(aiOnlyChatCount, 'rounded bg-accent')}
              {aiOnlyChatCount + staffChatCount === 0 && (
                <View className="h-[3px] rounded bg-border" />
              )}
            </View>
            <Text
              variant="caption"
              tone={date === selectedDate ? 'default' : 'muted'}
              className="text-center"
            >
              {formatDate(date, 'weekdayNarrow')}
            </Text>
          </Touchable>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem
          colorClassName="bg-accent"
          label={t('statistics.aiOnly')}
          count={selectedDay?.aiOnlyChatCount}
        />
        <LegendItem
          colorClassName="bg-sage"
          label={t('statistics.withStaff')}
          count={selectedDay?.staffChatCount}
        />
      </View>
    </View>
  );
}
