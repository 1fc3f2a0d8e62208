import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { useBusinessFormatters, useCurrentDate } from '../../hooks/booking/useBusinessTime';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN } from '../../theme';
import { getCalendarWeekday, listCalendarDates, type DateRange } from '../../utils/calendarDates';
import { triggerHaptic } from '../../utils/haptics';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { Text, Touchable } from '../ui';

const CELL_GAP = 6;
const PREFERRED_CELL_STRIDE = 61;

interface DayCellProps {
  date: string;
  width: number;
  isSelected: boolean;
  isToday: boolean;
  isClosed: boolean;
  onPress: () => void;
}

function DayCell({
  date,
  width,
  isSelected,
  isToday,
  isClosed,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDate } = useBusinessFormatters();
  const dateText = formatDate(date, 'long');
  const unselectedTone = isClosed ? 'muted' : 'default';
  const tone = isSelected ? 'onInverse' : unselectedTone;

  return (
    <Touchable
      accessibilityRole="radio"
      aria-checked={isSelected}
      accessibilityLabel={isClosed ? t('datePicker.closedDay', { date: dateText }) : dateText}
      onPress={onPress}
      style={{ width, marginRight: CELL_GAP }}
      className={mergeClassNames(
        'min-h-14 items-center justify-center rounded-xl border border-surface',
        !isClosed && 'bg-surface',
        isToday && 'border-accent',
        isSelected && 'border-inverse bg-inverse',
      )}
    >
      <Text variant="caption" tone={tone} numberOfLines={1} className="capitalize">
        {formatDate(date, 'weekdayShort')}
      </Text>
      <Text variant="title" tone={tone} weight={isClosed && !isSelected ? 'light' : 'semibold'}>
        {formatDate(date, 'day')}
      </Text>
    </Touchable>
  );
}

interface DayStripProps {
  range: DateRange;
  value: string;
  onChange: (date: string) => void;
  workingWeekdays: number[];
}

/** Belongs inside the screen margin, and scrolls over it on the right. */
export function DayStrip({
  range: { firstDate, lastDate },
  value,
  onChange,
  workingWeekdays,
}: DayStripProps): ReactElement {
  const { t } = useTranslation('booking');
  const currentDate = useCurrentDate();
  const dates = useMemo(() => listCalendarDates({ firstDate, lastDate }), [firstDate, lastDate]);
  const selectedIndex = dates.indexOf(value);
  const [initialIndex] = useState(selectedIndex);
  const listRef = useRef<FlatList<string>>(null);
  const firstVisibleIndexRef = useRef(initialIndex);

  const visibleWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN + CELL_GAP;
  const visibleCount = Math.round(visibleWidth / PREFERRED_CELL_STRIDE);
  const cellStride = visibleWidth / visibleCount;

  useEffect(() => {
    const visibleIndex = selectedIndex - firstVisibleIndexRef.current;
    if (visibleIndex < 0 || visibleIndex >= visibleCount) {
      listRef.current?.scrollToIndex({ index: selectedIndex, animated: false });
    }
  }, [selectedIndex, visibleCount]);

  function selectDate(date: string): void {
    triggerHaptic('selection');
    onChange(date);
  }

  return (
    <View role="radiogroup" aria-label={t('datePicker.open')} className="-mr-4">
      <FlatList
        ref={listRef}
        horizontal
        data={dates}
        keyExtractor={(date) => date}
        getItemLayout={(_dates, index) => ({
          index,
          length: cellStride,
          offset: index * cellStride,
        })}
        initialScrollIndex={initialIndex}
        initialNumToRender={visibleCount + 1}
        windowSize={5}
        snapToInterval={cellStride}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => {
          firstVisibleIndexRef.current = Math.round(nativeEvent.contentOffset.x / cellStride);
        }}
        renderItem={({ item: date }) => (
          <DayCell
            date={date}
            width={cellStride - CELL_GAP}
            isSelected={date === value}
            isToday={date === currentDate}
            isClosed={!workingWeekdays.includes(getCalendarWeekday(date))}
            onPress={() => selectDate(date)}
          />
        )}
      />
    </View>
  );
}
