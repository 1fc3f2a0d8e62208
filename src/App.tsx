import '../global.css';

import { useIsRestoring } from '@tanstack/react-query';
import { clearInitialURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { queryClient } from './api/queryClient';
import { AppProviders } from './components/app/AppProviders';
import { useLanguagePreference } from './hooks/app/useLanguagePreference';
import { useSessionPersistence } from './hooks/app/useSessionPersistence';
import { useStartup } from './hooks/app/useStartup';
import { useSessionRevocation } from './hooks/auth/useSessionRevocation';
import { AppNavigation } from './navigation/AppNavigation';
import { FatalErrorScreen } from './screens/app/FatalErrorScreen';
import { useServices, type Services } from './services/services';
import { subscribeToSessionEnd, useSessionStore } from './stores/sessionStore';
import { useAppFonts } from './theme';
import { writeAppLog } from './utils/appLog';

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement | null {
  useSessionPersistence();
  useLanguagePreference();
  const { crashReporter } = useServices();
  const hasSession = useSessionStore((session) => session.token !== null);
  const hasStarted = useStartup();
  useSessionRevocation();
  const areFontsLoaded = useAppFonts();
  const isRestoringCache = useIsRestoring();
  const isReady = hasStarted && areFontsLoaded && !isRestoringCache;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  // Runs after a sign-out, and for a cache that a phone's backup restored without its token.
  useEffect(() => {
    if (isReady && !hasSession) {
      queryClient.clear();
    }
  }, [isReady, hasSession]);

  // Each new navigator opens the last link. It survives a sign-in, but no sign-out or render error.
  useEffect(() => subscribeToSessionEnd(clearInitialURL), []);

  function handleRenderError(error: unknown): void {
    clearInitialURL();
    writeAppLog('error', 'The error boundary caught a render error');
    crashReporter.reportError(error);
  }

  if (!isReady) {
    return null;
  }
  // The key discards all screen state, open sheets and caught errors when a session starts or ends.
  return (
    <ErrorBoundary
      key={String(hasSession)}
      onError={handleRenderError}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <FatalErrorScreen error={error} onRetry={resetErrorBoundary} />
      )}
    >
      <AppNavigation hasSession={hasSession} />
    </ErrorBoundary>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
