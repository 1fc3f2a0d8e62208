import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { parseTimeOfDay, toTimeOfDay } from '../../utils/timeOfDay';
import { Button } from './Button';
import { FieldButton, type FieldButtonProps } from './FieldButton';
import { Section } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  label: string;
  options: number[];
  value: number;
  onChange: (value: number) => void;
  formatOption: (option: number) => string;
}

function NumberGrid({
  label,
  options,
  value,
  onChange,
  formatOption,
}: NumberGridProps): ReactElement {
  return (
    <Section label={label} className="gap-2">
      <View role="radiogroup" aria-label={label} className="-mx-0.5 flex-row flex-wrap">
        {options.map((option) => (
          <Touchable
            key={option}
            accessibilityRole="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className="w-[16.66%] p-0.5"
          >
            <View
              className={mergeClassNames(
                'min-h-10 items-center justify-center rounded-[10px]',
                option === value ? 'bg-inverse' : 'bg-surface',
              )}
            >
              <Text
                variant="caption"
                weight="medium"
                tone={option === value ? 'onInverse' : 'default'}
                className="text-center"
              >
                {formatOption(option)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

interface TimeValueProps {
  /** `HH:mm` */
  value: string;
  onChange: (value: string) => void;
}

function TimePickerForm({ value, onChange }: TimeValueProps): ReactElement {
  const { t } = useTranslation('ui');
  const { formatHour, formatTimeOfDay } = useFormatters();
  const [hour, setHour] = useState(Math.floor(parseTimeOfDay(value) / 60));
  const [minute, setMinute] = useState(parseTimeOfDay(value) % 60);
  const selectedTime = toTimeOfDay(hour * 60 + minute);
  return (
    <View className="gap-4">
      <NumberGrid
        label={t('timePicker.hour')}
        options={HOURS}
        value={hour}
        onChange={setHour}
        formatOption={formatHour}
      />
      <NumberGrid
        label={t('timePicker.minutes')}
        options={MINUTES}
        value={minute}
        onChange={setMinute}
        formatOption={(option) => `:${String(option).padStart(2, '0')}`}
      />
      <Button
        label={t('timePicker.confirm', { time: formatTimeOfDay(selectedTime) })}
        onPress={() => onChange(selectedTime)}
      />
    </View>
  );
}

interface TimePickerSheetProps extends TimeValueProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
}

export function TimePickerSheet({
  value,
  onChange,
  ...sheetProps
}: TimePickerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <TimePickerForm
        value={value}
        onChange={(selectedTime) => {
          onChange(selectedTime);
          sheetProps.onClose();
        }}
      />
    </Sheet>
  );
}

type TimeFieldProps = TimeValueProps & Omit<FieldButtonProps, 'valueText' | 'onPress'>;

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { formatTimeOfDay } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FieldButton
        valueText={formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <TimePickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
