import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { queryClient } from '../../api/queryClient';
import { persistOptions } from '../../api/queryPersistence';
import { ServicesContext, type Services } from '../../services/services';
import { usePreferencesStore } from '../../stores/preferencesStore';
import { ThemeProvider } from '../../theme';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const appearance = usePreferencesStore((preferences) => preferences.appearance);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <ServicesContext value={services}>
              <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
                {children}
              </PersistQueryClientProvider>
            </ServicesContext>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
