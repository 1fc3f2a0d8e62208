import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperButtonsProps {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
}

export function StepperButtons({
  value,
  onChange,
  min,
  max,
  step = 1,
  disabled = false,
}: StepperButtonsProps): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <View className="flex-row">
      <IconButton
        icon="remove"
        variant="surface"
        accessibilityLabel={t('decrease')}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <IconButton
        icon="add"
        variant="surface"
        accessibilityLabel={t('increase')}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

interface StepperProps extends StepperButtonsProps {
  /** The value in words, such as "24 hours". */
  title: string;
  subtitle?: string;
}

export function Stepper({ title, subtitle, ...buttonProps }: StepperProps): ReactElement {
  return (
    <Card className="flex-row items-center gap-2 py-1.5 pr-2">
      <View className="flex-1">
        <Text variant="bodyStrong" aria-live="polite">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      <StepperButtons {...buttonProps} />
    </Card>
  );
}
