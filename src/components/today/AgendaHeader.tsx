import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Specialist } from '../../api/generated';
import { useBusinessFormatters, useCurrentDate } from '../../hooks/booking/useBusinessTime';
import { useWorkingWeekdays } from '../../hooks/booking/useCalendar';
import type { DateRange } from '../../utils/calendarDates';
import { DayStrip } from '../booking/DayStrip';
import { MonthPickerButton } from '../booking/MonthPickerButton';
import { Button, SectionLabel } from '../ui';
import { SpecialistFilterButton } from './SpecialistFilterButton';

interface AgendaHeaderProps {
  range: DateRange;
  date: string;
  onChangeDate: (date: string) => void;
  specialists: Specialist[];
  selectedSpecialist?: Specialist;
  onSelectSpecialist: (specialistId: string | null) => void;
  visitCount: number;
}

export function AgendaHeader({
  range,
  date,
  onChangeDate,
  specialists,
  selectedSpecialist,
  onSelectSpecialist,
  visitCount,
}: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useBusinessFormatters();
  const currentDate = useCurrentDate();
  const workingWeekdays = useWorkingWeekdays(specialists);
  const dateProps = { range, workingWeekdays, value: date, onChange: onChangeDate };
  const title = selectedSpecialist?.name ?? formatDate(date, 'weekday');

  return (
    <View className="gap-1">
      <DayStrip {...dateProps} />
      <SectionLabel
        label={visitCount === 0 ? title : `${title} · ${t('visitCount', { count: visitCount })}`}
        trailing={
          <View className="flex-row items-center">
            {date !== currentDate && (
              <Button
                variant="link"
                size="small"
                label={t('title')}
                accessibilityLabel={t('backToToday')}
                onPress={() => onChangeDate(currentDate)}
                className="mr-2"
              />
            )}
            {(specialists.length > 1 || selectedSpecialist) && (
              <SpecialistFilterButton
                specialists={specialists}
                value={selectedSpecialist?.id ?? null}
                onChange={onSelectSpecialist}
              />
            )}
            <MonthPickerButton {...dateProps} />
          </View>
        }
      />
    </View>
  );
}
