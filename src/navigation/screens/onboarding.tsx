import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { Stack } from '../stack';
import type { FeatureRoutes } from '../types';

export type OnboardingParamList = {
  Onboarding: undefined;
};

export const onboardingRoutes: FeatureRoutes = {
  paths: { Onboarding: 'onboarding' },
  onboardingScreens: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
};
