import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { zFollowUpRule } from '../../api/generated/zod.gen';
import { BaseTextInput, Card, FieldMessage, StepperButtons, Text } from '../ui';
import { describeTiming, type RuleContent } from './triggers';

/** The values that the buttons step through. Any other whole number can be typed. */
const HOUR_STEPS = [1, 2, 3, 4, 6, 8, 12, 24, 48, 72, 96, 120, 168, 336, 504, 720];
const MIN_HOURS = Math.min(...HOUR_STEPS);
const MAX_HOURS = Math.max(...HOUR_STEPS);

function getAdjacentStep(hours: number, isIncrease: boolean): number {
  return isIncrease
    ? Math.min(MAX_HOURS, ...HOUR_STEPS.filter((step) => step > hours))
    : Math.max(MIN_HOURS, ...HOUR_STEPS.filter((step) => step < hours));
}

export function HoursField({ control }: { control: Control<RuleContent> }): ReactElement {
  const { t } = useTranslation('followUps');
  const trigger = useWatch({ control, name: 'trigger' });
  const { ref, value: hours, onChange } = useController({ control, name: 'hours' }).field;
  const isValid = zFollowUpRule.shape.hours.safeParse(hours).success;

  function changeText(text: string): void {
    if (/^\d*$/.test(text)) {
      onChange(Number(text));
    }
  }

  return (
    <View className="gap-2">
      <Card className="flex-row items-center gap-3 py-2 pl-2 pr-2">
        <BaseTextInput
          ref={ref}
          accessibilityLabel={t('editor.hours')}
          value={hours === 0 ? '' : String(hours)}
          onChangeText={changeText}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          className="h-11 w-14 flex-none rounded-lg bg-surface p-0 text-center font-medium"
        />
        <View className="flex-1">
          <Text variant="bodyStrong">{t('editor.hourUnit', { count: hours })}</Text>
          {isValid && (
            <Text variant="caption" tone="muted" aria-live="polite">
              {describeTiming(t, trigger, hours)}
            </Text>
          )}
        </View>
        <StepperButtons
          value={hours}
          min={MIN_HOURS}
          max={MAX_HOURS}
          onChange={(nextHours) => onChange(getAdjacentStep(hours, nextHours > hours))}
        />
      </Card>
      {!isValid && (
        <FieldMessage
          tone="danger"
          message={t('editor.hoursRange', { minimum: MIN_HOURS, maximum: MAX_HOURS })}
        />
      )}
    </View>
  );
}
