import { NavigationContainer } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SessionEffects } from '../components/app/SessionEffects';
import { OverlayProvider } from '../components/ui';
import { CurrentUserContext, currentUserQueryOptions } from '../hooks/useCurrentUser';
import { FatalErrorScreen } from '../screens/app/FatalErrorScreen';
import { LoadingScreen } from '../screens/app/LoadingScreen';
import { useNavigationTheme } from '../theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation({ hasSession }: { hasSession: boolean }): ReactElement {
  const theme = useNavigationTheme();
  const { data, error, refetch } = useQuery({ ...currentUserQueryOptions, enabled: hasSession });
  const currentUser = hasSession ? (data ?? null) : null;

  // The navigator mounts only once the role is known, so that a link at cold start finds its screen.
  if (hasSession && currentUser === null) {
    return error ? <FatalErrorScreen error={error} onRetry={refetch} /> : <LoadingScreen />;
  }

  return (
    <CurrentUserContext value={currentUser}>
      {currentUser && <SessionEffects />}
      <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
        <OverlayProvider>
          <RootNavigator currentUser={currentUser} />
        </OverlayProvider>
      </NavigationContainer>
    </CurrentUserContext>
  );
}
