import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import {
  copyToOpenDays,
  createDayIntervals,
  createNextInterval,
  findDayHoursError,
  getDayIntervals,
  getOpenWeekdays,
  replaceDayIntervals,
  WEEKDAYS,
  type WeeklyInterval,
} from '../../utils/weeklyHours';
import { Button } from './Button';
import { FieldMessage } from './FieldMessage';
import { IconButton } from './IconButton';
import { ListGroup } from './ListGroup';
import { Switch } from './Switch';
import { Text } from './Text';
import { TimePickerSheet } from './TimePicker';
import { Touchable } from './Touchable';

interface TimeButtonProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  disabled: boolean;
}

function TimeButton({ label, value, onChange, disabled }: TimeButtonProps): ReactElement {
  const { formatTimeOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`${label}: ${formatTimeOfDay(value)}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        className="flex-1 py-1"
      >
        <View className="min-h-9 justify-center rounded-[10px] bg-surface">
          <Text variant="label" className="text-center text-[13px]">
            {formatTimeOfDay(value)}
          </Text>
        </View>
      </Touchable>
      <TimePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

interface WeeklyHoursEditorProps {
  value: readonly WeeklyInterval[];
  onChange: (value: WeeklyInterval[]) => void;
  /** Shown for a day without hours. Defaults to "Closed". */
  closedLabel?: string;
  disabled?: boolean;
}

function DayRow({
  weekday,
  value,
  onChange,
  closedLabel,
  disabled = false,
}: WeeklyHoursEditorProps & { weekday: number }): ReactElement {
  const { t } = useTranslation('ui');
  const { formatWeekday } = useFormatters();
  const day = formatWeekday(weekday);
  const intervals = getDayIntervals(value, weekday);
  const nextInterval = createNextInterval(intervals);
  const error = findDayHoursError(intervals);

  function setIntervals(dayIntervals: WeeklyInterval[]): void {
    onChange(replaceDayIntervals(value, weekday, dayIntervals));
  }

  function updateInterval(target: WeeklyInterval, changes: Partial<WeeklyInterval>): void {
    setIntervals(
      intervals.map((interval) => (interval === target ? { ...interval, ...changes } : interval)),
    );
  }

  return (
    <View className="py-1.5">
      <View className="flex-row items-start gap-2">
        <View className="flex-row items-center gap-2.5">
          <Switch
            accessibilityLabel={day}
            value={intervals.length > 0}
            disabled={disabled}
            onValueChange={(isOpen) =>
              setIntervals(isOpen ? createDayIntervals(value, weekday) : [])
            }
          />
          <Text variant="label" className="min-w-9 capitalize">
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        </View>
        <View className="-mr-3 min-h-11 flex-1 justify-center">
          {intervals.length === 0 && (
            <Text variant="secondary" tone="muted">
              {closedLabel ?? t('weeklyHours.closed')}
            </Text>
          )}
          {intervals.map((interval, index) => (
            <View key={index} className="flex-row items-center gap-1">
              <TimeButton
                label={t('weeklyHours.start', { day })}
                value={interval.startTime}
                disabled={disabled}
                onChange={(startTime) => updateInterval(interval, { startTime })}
              />
              <Text aria-hidden variant="secondary" tone="muted">
                –
              </Text>
              <TimeButton
                label={t('weeklyHours.end', { day })}
                value={interval.endTime}
                disabled={disabled}
                onChange={(endTime) => updateInterval(interval, { endTime })}
              />
              {index === 0 ? (
                <IconButton
                  icon="add"
                  iconSize={20}
                  tone="muted"
                  accessibilityLabel={t('weeklyHours.add', { day })}
                  disabled={disabled || !nextInterval}
                  onPress={() => nextInterval && setIntervals([...intervals, nextInterval])}
                />
              ) : (
                <IconButton
                  icon="close"
                  iconSize={20}
                  tone="muted"
                  accessibilityLabel={t('weeklyHours.remove', { day })}
                  disabled={disabled}
                  onPress={() => setIntervals(intervals.filter((other) => other !== interval))}
                />
              )}
            </View>
          ))}
        </View>
      </View>
      {error && <FieldMessage message={t(`weeklyHours.${error}`)} />}
    </View>
  );
}

/** Edits opening or working hours. A day with a break has several intervals. */
export function WeeklyHoursEditor(props: WeeklyHoursEditorProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatWeekday } = useFormatters();
  const [firstOpenWeekday, ...otherOpenWeekdays] = getOpenWeekdays(props.value);
  return (
    <View className="gap-1">
      <ListGroup>
        {WEEKDAYS.map((weekday) => (
          <DayRow key={weekday} weekday={weekday} {...props} />
        ))}
      </ListGroup>
      {firstOpenWeekday !== undefined && otherOpenWeekdays.length > 0 && (
        <Button
          variant="link"
          size="small"
          icon="copy-outline"
          label={t('weeklyHours.copy', { day: formatWeekday(firstOpenWeekday) })}
          disabled={props.disabled}
          onPress={() => props.onChange(copyToOpenDays(props.value, firstOpenWeekday))}
          className="self-start"
        />
      )}
    </View>
  );
}
