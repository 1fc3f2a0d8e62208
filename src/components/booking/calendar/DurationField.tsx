import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { Chip, ChipRow, Stepper, Text } from '../../ui';

const DURATION_LIMITS = { min: 5, max: 720, step: 5 };
const PRESET_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 180];

/** Edits `durationMinutes` of the enclosing form. */
export function DurationField(): ReactElement {
  const { t } = useTranslation('booking');
  const { formatDuration } = useFormatters();
  const { value, onChange } = useController<{ durationMinutes: number }>({
    name: 'durationMinutes',
  }).field;
  return (
    <View className="gap-2">
      <Text variant="label">{t('services.duration')}</Text>
      <Stepper
        title={formatDuration(value)}
        value={value}
        onChange={onChange}
        {...DURATION_LIMITS}
      />
      <ChipRow className="-my-1">
        {PRESET_DURATIONS_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={minutes === value}
            onPress={() => onChange(minutes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
