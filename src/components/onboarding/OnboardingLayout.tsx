import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHardwareBack } from '../../hooks/useHardwareBack';
import { mergeClassNames } from '../../utils/mergeClassNames';
import { OfflineBanner, Screen, ScreenHeader } from '../ui';

const STEP_NUMBERS = [1, 2, 3];

interface OnboardingLayoutProps extends PropsWithChildren {
  stepNumber: number;
  onBack?: () => void;
  headerAction?: ReactNode;
}

export function OnboardingLayout({
  stepNumber,
  onBack,
  headerAction,
  children,
}: OnboardingLayoutProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const isFocused = useIsFocused();
  useHardwareBack(() => onBack?.(), isFocused && onBack !== undefined);

  return (
    <Screen>
      <View className="justify-center">
        <ScreenHeader
          leading={onBack ? 'back' : 'none'}
          onLeadingPress={onBack}
          trailing={headerAction}
        />
        <View
          accessible
          role="progressbar"
          aria-label={t('progress', { stepNumber, stepCount: STEP_NUMBERS.length })}
          className="absolute w-[44%] flex-row gap-1.5 self-center"
        >
          {STEP_NUMBERS.map((number) => (
            <View
              key={number}
              className={mergeClassNames(
                'h-1 flex-1 rounded-full',
                number <= stepNumber ? 'bg-accent' : 'bg-border',
              )}
            />
          ))}
        </View>
      </View>
      <OfflineBanner />
      {children}
    </Screen>
  );
}
