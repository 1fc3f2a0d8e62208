import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBusinessFormatters, useCurrentDate } from '../../hooks/booking/useBusinessTime';
import { useCatalog, useWorkingWeekdays } from '../../hooks/booking/useCalendar';
import type { DateRange } from '../../utils/calendarDates';
import { DayStrip } from '../booking/DayStrip';
import { MonthPickerButton } from '../booking/MonthPickerButton';
import { Button, SectionLabel } from '../ui';

interface AgendaHeaderProps {
  range: DateRange;
  date: string;
  onChangeDate: (date: string) => void;
  visitCount: number;
}

export function AgendaHeader({
  range,
  date,
  onChangeDate,
  visitCount,
}: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useBusinessFormatters();
  const currentDate = useCurrentDate();
  const workingWeekdays = useWorkingWeekdays(useCatalog().data?.specialists ?? []);
  const dateProps = { range, workingWeekdays, value: date, onChange: onChangeDate };
  const weekday = formatDate(date, 'weekday');

  return (
    <View className="gap-1">
      <DayStrip {...dateProps} />
      <SectionLabel
        label={
          visitCount === 0 ? weekday : `${weekday} · ${t('visitCount', { count: visitCount })}`
        }
        trailing={
          <View className="flex-row items-center gap-1">
            {date !== currentDate && (
              <Button
                variant="link"
                size="small"
                label={t('title')}
                accessibilityLabel={t('backToToday')}
                onPress={() => onChangeDate(currentDate)}
              />
            )}
            <MonthPickerButton {...dateProps} />
          </View>
        }
      />
    </View>
  );
}
