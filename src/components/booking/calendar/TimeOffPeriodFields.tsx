import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../utils/calendarDates';
import { parseTimeOfDay, toTimeOfDay } from '../../../utils/timeOfDay';
import { ListGroup, SwitchRow, TimeField } from '../../ui';
import { DateField } from '../DateField';
import type { PeriodFieldValues } from './calendarForms';

const LATEST_END_MINUTES = parseTimeOfDay('23:55');
const DEFAULT_DURATION_MINUTES = 60;

interface TimeOffPeriodFieldsProps {
  range: DateRange;
  values: PeriodFieldValues;
  onChange: (values: PeriodFieldValues) => void;
}

/** A start that passes the end moves the end with it. */
export function TimeOffPeriodFields({
  range,
  values,
  onChange,
}: TimeOffPeriodFieldsProps): ReactElement {
  const { t } = useTranslation('booking');

  function selectFirstDate(firstDate: string): void {
    onChange({
      ...values,
      firstDate,
      lastDate: firstDate > values.lastDate ? firstDate : values.lastDate,
    });
  }

  function selectStartTime(startTime: string): void {
    const laterEndTime = toTimeOfDay(
      Math.min(parseTimeOfDay(startTime) + DEFAULT_DURATION_MINUTES, LATEST_END_MINUTES),
    );
    onChange({
      ...values,
      startTime,
      endTime: startTime >= values.endTime ? laterEndTime : values.endTime,
    });
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('timeOff.allDay')}
          value={values.isAllDay}
          onValueChange={(isAllDay) => onChange({ ...values, isAllDay })}
        />
      </ListGroup>
      {values.isAllDay ? (
        <View className="flex-row flex-wrap gap-3">
          <DateField
            label={t('timeOff.firstDay')}
            range={range}
            value={values.firstDate}
            onChange={selectFirstDate}
            className="grow basis-40"
          />
          <DateField
            label={t('timeOff.lastDay')}
            range={{ ...range, firstDate: values.firstDate }}
            value={values.lastDate}
            onChange={(lastDate) => onChange({ ...values, lastDate })}
            className="grow basis-40"
          />
        </View>
      ) : (
        <>
          <DateField
            label={t('timeOff.day')}
            range={range}
            value={values.firstDate}
            onChange={selectFirstDate}
          />
          <View className="flex-row gap-3">
            <TimeField
              label={t('timeOff.from')}
              value={values.startTime}
              onChange={selectStartTime}
              className="flex-1"
            />
            <TimeField
              label={t('timeOff.until')}
              value={values.endTime}
              onChange={(endTime) => onChange({ ...values, endTime })}
              className="flex-1"
            />
          </View>
        </>
      )}
    </>
  );
}
