import type { PropsWithChildren, ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useBusinessFormatters } from '../../hooks/booking/useBusinessTime';
import { MAX_FONT_SCALE } from '../../theme';
import { Text } from '../ui';

const TIME_COLUMN_WIDTH = 52;

/** A card with its start time in the gutter. An entry that began on an earlier day has no time. */
export function AgendaRow({
  startsAt,
  children,
}: PropsWithChildren<{ startsAt: string | null }>): ReactElement {
  const { formatTime } = useBusinessFormatters();
  const { fontScale } = useWindowDimensions();
  const [clockTime, ...dayPeriodParts] = startsAt === null ? [] : formatTime(startsAt).split(/\s/);

  return (
    <View className="flex-row px-4 pb-3">
      <View
        accessible={startsAt !== null}
        className="h-[58px] justify-center"
        style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
      >
        <Text variant="label">{clockTime}</Text>
        {dayPeriodParts.length > 0 && (
          <Text variant="caption" tone="muted">
            {dayPeriodParts.join(' ')}
          </Text>
        )}
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
