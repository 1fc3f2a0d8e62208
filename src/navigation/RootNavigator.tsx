import { Fragment, type ReactElement } from 'react';

import type { CurrentUser } from '../api/generated';
import { usePreferencesStore } from '../stores/preferencesStore';
import { featureRoutes } from './featureRoutes';
import { MainScreen } from './MainScreen';
import { Stack } from './stack';
import type { FeatureRoutes, RootStackParamList } from './types';

type ScreenGroup = Exclude<keyof FeatureRoutes, 'paths'>;

function renderScreens(group: ScreenGroup): ReactElement[] {
  return featureRoutes.map((feature, index) => <Fragment key={index}>{feature[group]}</Fragment>);
}

function getInitialRouteName(
  currentUser: CurrentUser | null,
  hasSignedInBefore: boolean,
): keyof RootStackParamList {
  if (currentUser === null) {
    return hasSignedInBefore ? 'SignIn' : 'SignUp';
  }
  const needsOnboarding =
    currentUser.role === 'owner' && currentUser.business.onboardingStep !== 'done';
  return needsOnboarding ? 'Onboarding' : 'Main';
}

export function RootNavigator({ currentUser }: { currentUser: CurrentUser | null }): ReactElement {
  const hasSignedInBefore = usePreferencesStore((preferences) => preferences.hasSignedInBefore);
  const initialRouteName = getInitialRouteName(currentUser, hasSignedInBefore);

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}
    >
      {currentUser === null && renderScreens('signedOutScreens')}
      {initialRouteName === 'Onboarding' && renderScreens('onboardingScreens')}
      {initialRouteName === 'Main' && (
        <>
          <Stack.Screen name="Main" component={MainScreen} />
          {renderScreens('memberScreens')}
          {currentUser?.role === 'owner' && renderScreens('ownerScreens')}
        </>
      )}
    </Stack.Navigator>
  );
}
