import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBusinessFormatters, useCurrentDate } from '../../hooks/booking/useBusinessTime';
import {
  getCalendarWeekday,
  getMonthGrid,
  getMonthStart,
  isDateInRange,
  type DateRange,
} from '../../utils/calendarDates';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { WEEKDAYS } from '../../utils/weeklyHours';
import { IconButton, Sheet, Text, Touchable } from '../ui';

export interface MonthPickerProps {
  range: DateRange;
  value: string;
  onChange: (date: string) => void;
  workingWeekdays?: number[];
}

/** Returns 0 for Sunday. The device counts from 1, and Monday is the default. */
function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}

function MonthPicker({
  range,
  value,
  onChange,
  workingWeekdays = WEEKDAYS,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDate, formatWeekday } = useBusinessFormatters();
  const currentDate = useCurrentDate();
  const [monthStart, setMonthStart] = useState(getMonthStart(value));
  const firstWeekday = getFirstWeekday();
  const nextMonthStart = getMonthStart(monthStart, 1);

  function renderDay(date: string | null, columnIndex: number): ReactElement {
    if (date === null) return <View key={columnIndex} className="h-11 flex-1" />;
    const isSelected = date === value;
    const isDisabled = !isDateInRange(date, range);
    const isOpenDay = !isDisabled && workingWeekdays.includes(getCalendarWeekday(date));
    const unselectedTone = isOpenDay ? 'default' : 'muted';
    return (
      <Touchable
        key={date}
        accessibilityRole="radio"
        aria-checked={isSelected}
        accessibilityLabel={formatDate(date, 'long')}
        disabled={isDisabled}
        onPress={() => onChange(date)}
        className="h-11 flex-1 p-0.5"
      >
        <View
          className={mergeClassNames(
            'flex-1 items-center justify-center rounded-xl',
            isOpenDay && 'bg-surface',
            isDisabled && 'opacity-40',
            date === currentDate && !isSelected && 'border border-accent',
            isSelected && 'bg-inverse',
          )}
        >
          <Text
            variant="bubble"
            weight={isOpenDay || isSelected ? 'medium' : 'light'}
            tone={isSelected ? 'onInverse' : unselectedTone}
          >
            {formatDate(date, 'day')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View className="gap-2">
      <View className="-mr-1 flex-row items-center">
        <Text accessibilityRole="header" aria-live="polite" variant="subheading" className="flex-1">
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-back"
          variant="surface"
          accessibilityLabel={t('datePicker.previousMonth')}
          disabled={monthStart <= range.firstDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <IconButton
          icon="chevron-forward"
          variant="surface"
          accessibilityLabel={t('datePicker.nextMonth')}
          disabled={nextMonthStart > range.lastDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden className="-mx-0.5 flex-row">
        {WEEKDAYS.map((_weekday, columnIndex) => (
          <Text key={columnIndex} variant="caption" tone="muted" className="flex-1 text-center">
            {formatWeekday((firstWeekday + columnIndex) % 7, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatDate(monthStart, 'monthYear')} className="-mx-0.5">
        {getMonthGrid(monthStart, firstWeekday).map((week, rowIndex) => (
          <View key={rowIndex} className="flex-row">
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </View>
  );
}

interface MonthPickerSheetProps extends MonthPickerProps {
  isOpen: boolean;
  onClose: () => void;
}

export function MonthPickerSheet({
  isOpen,
  onClose,
  onChange,
  ...pickerProps
}: MonthPickerSheetProps): ReactElement {
  const { t } = useTranslation('booking');

  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel={t('datePicker.open')}>
      <MonthPicker {...pickerProps} onChange={selectDate} />
    </Sheet>
  );
}
